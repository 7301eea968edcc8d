rules_version = '2';

// Whatever isn't allowed here is denied, and is the server's alone. Numbers repeat the limits in
// domain/; the rule tests take their boundary values from there.
service cloud.firestore {
  match /databases/{database}/documents {
    function at(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function me() {
      return request.auth.uid;
    }

    function isUser(userId) {
      return request.auth != null && me() == userId;
    }

    // A token outlives suspension, demotion and deletion, so the profile has the last word.
    function isMember() {
      return request.auth != null && get(at('users', me())).data.suspended == false;
    }

    function isModerator() {
      return isMember()
        && request.auth.token.get('role', '') == 'moderator'
        && get(at('users', me())).data.role == 'moderator';
    }

    function incoming() {
      return request.resource.data;
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }

    function quota(name) {
      return /databases/$(database)/documents/users/$(me())/quotas/$(name);
    }

    // Rules can't count, so a limited write moves the writer's quota in the same batch. The quota
    // names the one document that it pays for.
    function paidFrom(name, id) {
      let after = getAfter(quota(name)).data;
      return after.usedAt == request.time && after.usedFor == id;
    }

    function isPublic(listing) {
      return listing.status in ['active', 'sold'] && listing.hidden == false;
    }

    function canSee(listing) {
      return isPublic(listing) || isUser(listing.sellerId);
    }

    match /users/{userId} {
      allow get: if true;

      match /private/account {
        allow get: if isUser(userId);
      }

      match /private/settings {
        function isToggles(notify) {
          return hasExactly(notify, ['priceDrops', 'savedSearches', 'messages', 'offers'])
            && notify.values().hasOnly([true, false]);
        }

        allow get: if isUser(userId);
        allow update: if isUser(userId) && isMember()
          && changesOnly(['language', 'pushToken', 'notify'])
          && incoming().language in ['he', 'en']
          && (incoming().pushToken == null || isText(incoming().pushToken, 1, 4096))
          && isToggles(incoming().notify);
      }

      match /quotas/{name} {
        function countBefore() {
          return resource == null ? 0 : resource.data.count;
        }

        // So many a minute: the count goes on within its window, or a new window opens after it.
        function keepsRate(max) {
          return hasExactly(incoming(), ['count', 'windowStart', 'usedAt', 'usedFor'])
            && ((incoming().windowStart == request.time && incoming().count == 1
                && (resource == null
                  || request.time >= resource.data.windowStart + duration.value(1, 'm')))
              || (resource != null && incoming().windowStart == resource.data.windowStart
                && incoming().count == countBefore() + 1 && incoming().count <= max));
        }

        // So many in all: the count follows the document that this batch creates or deletes.
        function keepsTotal(collection, max) {
          let subject = at(collection, incoming().usedFor);
          return hasExactly(incoming(), ['count', 'usedAt', 'usedFor'])
            && exists(subject) != existsAfter(subject)
            && incoming().count == countBefore() + (existsAfter(subject) ? 1 : -1)
            && incoming().count <= max;
        }

        allow get: if isUser(userId);
        allow create, update: if isUser(userId) && isMember()
          && incoming().usedAt == request.time
          && isText(incoming().usedFor, 1, 200)
          && ((name == 'messages' && keepsRate(60))
            || (name == 'offers' && keepsRate(10))
            || (name == 'savedWatches' && keepsTotal(name, 500))
            || (name == 'savedSearches' && keepsTotal(name, 50)));
      }
    }

    match /listings/{listingId} {
      allow get: if resource == null || canSee(resource.data);
      allow list: if canSee(resource.data);
    }

    // A listing's unchecked revision, verdict and stock number.
    match /{listing=**}/sellerOnly/{id} {
      allow read: if isUser(resource.data.sellerId);
    }

    match /priceHistory/{id} {
      allow read: if canSee(get(at('listings', resource.data.listingId)).data);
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

    match /rates/{currency} {
      allow get: if true;
    }

    match /promotions/{id} {
      allow read: if isUser(resource.data.sellerId);
    }

    match /alerts/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /reports/{id} {
      allow read: if isModerator();
    }

    match /moderationLog/{id} {
      allow read: if isModerator();
    }

    match /savedWatches/{id} {
      allow get: if isUser(id.split('_')[0]);
      allow list: if isUser(resource.data.userId);
      allow create: if isMember() && paidFrom('savedWatches', id)
        && hasExactly(incoming(), ['userId', 'listingId', 'title', 'priceAtSaveIls', 'savedAt'])
        && incoming().userId == me()
        && id == me() + '_' + incoming().listingId
        && isPublic(get(at('listings', incoming().listingId)).data)
        && isText(incoming().title, 1, 101)
        && incoming().priceAtSaveIls is int
        && incoming().priceAtSaveIls >= 1000 && incoming().priceAtSaveIls <= 5000000
        && incoming().savedAt == request.time;
      allow delete: if isUser(resource.data.userId) && isMember() && paidFrom('savedWatches', id);
    }

    match /savedSearches/{id} {
      function isBound(value) {
        return value == null || value is int;
      }

      function isChoices(values) {
        return values is list && values.size() <= 20 && values.join('').size() <= 800;
      }

      function isFilters(f) {
        return hasExactly(f, ['brands', 'cities', 'conditions', 'minPrice', 'maxPrice', 'minYear',
            'maxYear', 'box', 'papers'])
          && isChoices(f.brands) && isChoices(f.cities) && isChoices(f.conditions)
          && f.conditions.hasOnly(['new', 'unworn', 'excellent', 'good', 'fair'])
          && isBound(f.minPrice) && isBound(f.maxPrice) && isBound(f.minYear) && isBound(f.maxYear)
          && f.box is bool && f.papers is bool;
      }

      function isLabelled() {
        return isText(incoming().name, 1, 60) && incoming().notify is bool;
      }

      allow get: if isUser(id.split('_')[0]);
      allow list: if isUser(resource.data.userId);
      allow create: if isMember() && paidFrom('savedSearches', id)
        && id.matches(me() + '_[A-Za-z0-9]{1,64}')
        && hasExactly(incoming(), ['userId', 'name', 'query', 'filters', 'notify', 'createdAt',
            'lastNotifiedAt'])
        && incoming().userId == me()
        && isLabelled()
        && isText(incoming().query, 0, 100)
        && isFilters(incoming().filters)
        && incoming().createdAt == request.time
        && incoming().lastNotifiedAt == null;
      allow update: if isUser(resource.data.userId) && isMember()
        && changesOnly(['name', 'notify']) && isLabelled();
      allow delete: if isUser(resource.data.userId) && isMember() && paidFrom('savedSearches', id);
    }
  }
}
