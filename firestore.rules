rules_version = '2';

// Access is denied by default; the Admin SDK bypasses these rules. Numeric limits duplicate the
// constants in domain/, from which the rule tests take their boundary values.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function getUserId() {
      return request.auth.uid;
    }

    function isUser(userId) {
      return request.auth != null && getUserId() == userId;
    }

    // Reads the profile, because an ID token stays valid after suspension, demotion or deletion.
    function isMember() {
      return request.auth != null && get(getPath('users', getUserId())).data.suspended == false;
    }

    function isModerator() {
      return isMember()
        && request.auth.token.get('role', '') == 'moderator'
        && get(getPath('users', getUserId())).data.role == 'moderator';
    }

    function getNewData() {
      return request.resource.data;
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isUpdateLimitedTo(fields) {
      return getNewData().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isBoundedString(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }

    function getQuotaPath(name) {
      return /databases/$(database)/documents/users/$(getUserId())/quotas/$(name);
    }

    // Rules cannot count documents, so a limited write must update quota `name` in the same batch.
    // `usedFor` must equal `id`, so that one update cannot cover several documents.
    function isCountedInQuota(name, id) {
      let quota = getAfter(getQuotaPath(name)).data;
      return quota.usedAt == request.time && quota.usedFor == id;
    }

    function isPublicListing(listing) {
      return listing.status in ['active', 'sold'] && listing.hidden == false;
    }

    function canReadListing(listing) {
      return isPublicListing(listing) || isUser(listing.sellerId);
    }

    match /users/{userId} {
      allow get: if true;

      match /private/account {
        allow get: if isUser(userId);
      }

      match /private/settings {
        function isValidNotifyMap(notify) {
          return hasExactFields(notify, ['priceDrops', 'savedSearches', 'messages', 'offers'])
            && notify.values().hasOnly([true, false]);
        }

        allow get: if isUser(userId);
        allow update: if isUser(userId) && isMember()
          && isUpdateLimitedTo(['language', 'pushToken', 'notify'])
          && getNewData().language in ['he', 'en']
          && (getNewData().pushToken == null || isBoundedString(getNewData().pushToken, 1, 4096))
          && isValidNotifyMap(getNewData().notify);
      }

      match /quotas/{name} {
        function getPreviousCount() {
          return resource == null ? 0 : resource.data.count;
        }

        // Starts a new window at least a minute after the last, or increments `count` up to `max`.
        function isWithinRateLimit(max) {
          return hasExactFields(getNewData(), ['count', 'windowStart', 'usedAt', 'usedFor'])
            && ((getNewData().windowStart == request.time && getNewData().count == 1
                && (resource == null
                  || request.time >= resource.data.windowStart + duration.value(1, 'm')))
              || (resource != null && getNewData().windowStart == resource.data.windowStart
                && getNewData().count == getPreviousCount() + 1 && getNewData().count <= max));
        }

        // `count` changes by 1 for the document that this batch creates or deletes, up to `max`.
        function isWithinTotalLimit(collection, max) {
          let target = getPath(collection, getNewData().usedFor);
          return hasExactFields(getNewData(), ['count', 'usedAt', 'usedFor'])
            && exists(target) != existsAfter(target)
            && getNewData().count == getPreviousCount() + (existsAfter(target) ? 1 : -1)
            && getNewData().count <= max;
        }

        allow get: if isUser(userId);
        allow create, update: if isUser(userId) && isMember()
          && getNewData().usedAt == request.time
          && isBoundedString(getNewData().usedFor, 1, 200)
          && ((name == 'messages' && isWithinRateLimit(60))
            || (name == 'offers' && isWithinRateLimit(10))
            || (name == 'savedWatches' && isWithinTotalLimit(name, 500))
            || (name == 'savedSearches' && isWithinTotalLimit(name, 50))
            || (name == 'blocks' && isWithinTotalLimit(name, 1000)));
      }
    }

    match /listings/{listingId} {
      allow get: if resource == null || canReadListing(resource.data);
      allow list: if canReadListing(resource.data);
    }

    // A listing's unchecked revision, verdict and stock number.
    match /{listing=**}/sellerOnly/{id} {
      allow read: if isUser(resource.data.sellerId);
    }

    match /priceHistory/{id} {
      allow read: if canReadListing(get(getPath('listings', resource.data.listingId)).data);
    }

    match /catalogueRows/{listingId} {
      allow read: if true;
    }

    match /indexEntries/{id} {
      allow read: if true;
    }

    match /indexModels/{modelKey} {
      allow read: if true;
    }

    match /indexSales/{modelKey} {
      allow get: if true;
    }

    match /indexNames/{initial} {
      allow read: if true;
    }

    match /rates/{currency} {
      allow get: if true;
    }

    match /promotions/{id} {
      allow read: if isUser(resource.data.sellerId);
    }

    match /alerts/{id} {
      allow read: if isUser(resource.data.userId);
    }

    // A report identifies its reporter, so a moderator cannot read one about themselves.
    match /reports/{id} {
      allow read: if isModerator() && resource.data.targetUserId != getUserId();
    }

    match /moderationLog/{id} {
      allow read: if isModerator();
    }

    match /savedWatches/{id} {
      allow get: if isUser(id.split('_')[0]);
      allow list: if isUser(resource.data.userId);
      allow create: if isMember() && isCountedInQuota('savedWatches', id)
        && hasExactFields(getNewData(), ['userId', 'listingId', 'title', 'priceAtSaveIls',
            'savedAt'])
        && getNewData().userId == getUserId()
        && id == getUserId() + '_' + getNewData().listingId
        && isPublicListing(get(getPath('listings', getNewData().listingId)).data)
        && isBoundedString(getNewData().title, 1, 101)
        && getNewData().priceAtSaveIls is int
        && getNewData().priceAtSaveIls >= 1000 && getNewData().priceAtSaveIls <= 5000000
        && getNewData().savedAt == request.time;
      allow delete: if isUser(resource.data.userId) && isMember()
        && isCountedInQuota('savedWatches', id);
    }

    match /savedSearches/{id} {
      function isOptionalInt(value) {
        return value == null || value is int;
      }

      // `join` converts numbers to strings, so only a list of strings survives the round trip.
      function isValidOptionList(values) {
        return values is list && values.size() <= 20 && values.join('').size() <= 800
          && (values.size() == 0 || values.join('|#|').split('[|]#[|]') == values);
      }

      function isValidFilterMap(filters) {
        return hasExactFields(filters, ['brands', 'cities', 'conditions', 'minPrice', 'maxPrice',
            'minYear', 'maxYear', 'box', 'papers'])
          && isValidOptionList(filters.brands) && isValidOptionList(filters.cities)
          && isValidOptionList(filters.conditions)
          && filters.conditions.hasOnly(['new', 'unworn', 'excellent', 'good', 'fair'])
          && isOptionalInt(filters.minPrice) && isOptionalInt(filters.maxPrice)
          && isOptionalInt(filters.minYear) && isOptionalInt(filters.maxYear)
          && filters.box is bool && filters.papers is bool;
      }

      function hasValidNameAndNotify() {
        return isBoundedString(getNewData().name, 1, 60) && getNewData().notify is bool;
      }

      allow get: if isUser(id.split('_')[0]);
      allow list: if isUser(resource.data.userId);
      allow create: if isMember() && isCountedInQuota('savedSearches', id)
        && id.matches(getUserId() + '_[A-Za-z0-9]{1,64}')
        && hasExactFields(getNewData(), ['userId', 'name', 'query', 'filters', 'notify',
            'createdAt', 'lastNotifiedAt'])
        && getNewData().userId == getUserId()
        && hasValidNameAndNotify()
        && isBoundedString(getNewData().query, 0, 100)
        && isValidFilterMap(getNewData().filters)
        && getNewData().createdAt == request.time
        && getNewData().lastNotifiedAt == null;
      allow update: if isUser(resource.data.userId) && isMember()
        && isUpdateLimitedTo(['name', 'notify']) && hasValidNameAndNotify();
      allow delete: if isUser(resource.data.userId) && isMember()
        && isCountedInQuota('savedSearches', id);
    }

    match /blocks/{id} {
      allow get: if request.auth != null && getUserId() in id.split('_');
      allow list: if isUser(resource.data.blockerId);
      allow create: if isMember() && isCountedInQuota('blocks', id)
        && hasExactFields(getNewData(), ['blockerId', 'blockedId', 'createdAt'])
        && getNewData().blockerId == getUserId()
        && getNewData().blockedId != getUserId()
        && id == getUserId() + '_' + getNewData().blockedId
        && exists(getPath('users', getNewData().blockedId))
        && getNewData().createdAt == request.time;
      allow delete: if isUser(resource.data.blockerId) && isMember()
        && isCountedInQuota('blocks', id);
    }

    function isParty(parties) {
      return isUser(parties.buyerId) || isUser(parties.sellerId);
    }

    // The writer is one of `parties`, both accounts are active, and neither has blocked the other.
    function canContact(parties) {
      return isParty(parties)
        && get(getPath('users', parties.buyerId)).data.suspended == false
        && get(getPath('users', parties.sellerId)).data.suspended == false
        && !exists(getPath('blocks', parties.buyerId + '_' + parties.sellerId))
        && !exists(getPath('blocks', parties.sellerId + '_' + parties.buyerId));
    }

    function isOnSale(listing) {
      return listing.status == 'active' && listing.hidden == false;
    }

    // Uses only `conversationId`, so the buyer can subscribe before the conversation exists.
    function isConversationBuyer(conversationId) {
      return isUser(conversationId.split('_')[1]);
    }

    match /conversations/{conversationId} {
      function isValidHeader(header) {
        let listing = get(getPath('listings', header.listingId)).data;
        return hasExactFields(header, ['listingId', 'buyerId', 'sellerId', 'listingTitle'])
          && conversationId == header.listingId + '_' + header.buyerId
          && header.buyerId == getUserId()
          && header.sellerId != getUserId()
          && header.sellerId == listing.sellerId
          && header.listingTitle == listing.brand + ' ' + listing.model
          && isOnSale(listing);
      }

      // The same batch counts a message or an offer of this conversation in quota `name`.
      function isOpenedWith(name) {
        let quota = getAfter(getQuotaPath(name)).data;
        return quota.usedAt == request.time && quota.usedFor.matches(conversationId + '_[^_]+');
      }

      allow get: if isConversationBuyer(conversationId) || isParty(resource.data);
      allow list: if isParty(resource.data) || getUserId() in resource.data.unreadFor;
      allow create: if isValidHeader(getNewData()) && canContact(getNewData())
        && (isOpenedWith('offers') || isOpenedWith('messages'));
      // A no-op merge lets the buyer include the header in a batch without reading it first.
      allow update: if isUser(resource.data.buyerId) && isMember() && isUpdateLimitedTo([]);

      match /messages/{id} {
        function isValidTextMessage(message) {
          return message.kind == 'text'
            && id.matches('[A-Za-z0-9]{1,64}')
            && message.offerId == null
            && isBoundedString(message.text, 1, 2000)
            && isCountedInQuota('messages', conversationId + '_' + id);
        }

        // Has the id of an offer that the same batch creates. `text` is the optional note.
        function isValidOfferMessage(message) {
          return message.kind == 'offer'
            && message.offerId == id
            && (message.text == null || isBoundedString(message.text, 1, 300))
            && isConversationBuyer(conversationId)
            && getAfter(getPath('offers', id)).data.conversationId == conversationId
            && getAfter(getPath('offers', id)).data.createdAt == request.time;
        }

        allow read: if isConversationBuyer(conversationId)
          || isParty(get(getPath('conversations', conversationId)).data);
        allow create: if canContact(getAfter(getPath('conversations', conversationId)).data)
          && hasExactFields(getNewData(), ['conversationId', 'senderId', 'kind', 'text', 'offerId',
              'sentAt', 'isProcessed'])
          && getNewData().conversationId == conversationId
          && getNewData().senderId == getUserId()
          && getNewData().sentAt == request.time
          && getNewData().isProcessed == false
          && (isValidTextMessage(getNewData()) || isValidOfferMessage(getNewData()));
      }
    }

    match /offers/{id} {
      function isNewBuyerOffer(offer) {
        return hasExactFields(offer, ['conversationId', 'sequence', 'listingId', 'buyerId',
            'sellerId', 'madeBy', 'isCounter', 'amountIls', 'status', 'transition', 'changedBy',
            'createdAt', 'expiresAt', 'isProcessed'])
          && offer.buyerId == getUserId()
          && offer.conversationId == offer.listingId + '_' + offer.buyerId
          && offer.madeBy == 'buyer' && offer.isCounter == false
          && offer.status == 'pending' && offer.transition == null && offer.changedBy == null
          && offer.createdAt == request.time && offer.expiresAt == null
          && offer.isProcessed == false;
      }

      function isValidForListing(offer) {
        let listing = get(getPath('listings', offer.listingId)).data;
        return isOnSale(listing)
          && offer.sellerId == listing.sellerId && offer.sellerId != offer.buyerId
          && offer.amountIls is int && offer.amountIls > 0 && offer.amountIls <= listing.priceIls;
      }

      function isPending(offer) {
        return offer.status == 'pending'
          && (offer.expiresAt == null || request.time < offer.expiresAt);
      }

      function isClosed(offer) {
        return !isPending(offer) && offer.status != 'accepted';
      }

      function getOfferId(conversationId, sequence) {
        return conversationId + '_' + string(sequence);
      }

      // Enforces one pending offer per conversation: ids are consecutive, so concurrent offers
      // collide, and the preceding offer must be closed.
      function isNextInSequence(offer) {
        let previousPath = getPath('offers', getOfferId(offer.conversationId, offer.sequence - 1));
        return offer.sequence is int
          && id == getOfferId(offer.conversationId, offer.sequence)
          && (offer.sequence == 1 || isClosed(get(previousPath).data));
      }

      function hasMessage(offer) {
        return existsAfter(
          /databases/$(database)/documents/conversations/$(offer.conversationId)/messages/$(id));
      }

      function isAuthor(offer) {
        return isUser(offer.madeBy == 'buyer' ? offer.buyerId : offer.sellerId);
      }

      allow read: if isParty(resource.data);
      allow create: if isNewBuyerOffer(getNewData())
        && isValidForListing(getNewData())
        && isNextInSequence(getNewData())
        && canContact(getNewData())
        && hasMessage(getNewData())
        && isCountedInQuota('offers', id);
      // Withdrawal is the only transition that a client writes.
      allow update: if isAuthor(resource.data) && isMember() && isPending(resource.data)
        && isUpdateLimitedTo(['status', 'transition', 'changedBy', 'isProcessed'])
        && getNewData().status == 'withdrawn' && getNewData().transition == 'withdraw'
        && getNewData().changedBy == resource.data.madeBy
        && getNewData().isProcessed == false;
    }
  }
}
