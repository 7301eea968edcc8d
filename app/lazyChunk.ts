import { NotFoundView } from '@/components/layout/NotFoundView';
import { RecentlySoldRail } from '@/components/pricing/RecentlySoldRail';
import { Suggestions } from '@/components/search/Suggestions';
import { AccountScreen } from './account/AccountScreen';
import { WelcomeScreen } from './account/WelcomeScreen';
import { AlertsScreen } from './alerts/AlertsScreen';
import { BlockedUsersScreen } from './blocks/BlockedUsersScreen';
import { ConversationScreen } from './chat/ConversationScreen';
import { InboxScreen } from './chat/InboxScreen';
import { ListingScreen } from './detail/ListingScreen';
import { MyListingsScreen } from './listings/MyListingsScreen';
import { ModerationScreen } from './moderation/ModerationScreen';
import { ModerationCaseScreen } from './moderation/ModerationCaseScreen';
import { ModelScreen } from './pricing/ModelScreen';
import { PriceIndexScreen } from './pricing/PriceIndexScreen';
import { RecentlySoldScreen } from './pricing/RecentlySoldScreen';
import { DeleteAccountScreen } from './privacy/DeleteAccountScreen';
import { PrivacyScreen } from './privacy/PrivacyScreen';
import { TermsScreen } from './privacy/TermsScreen';
import { PromoteScreen } from './promotion/PromoteScreen';
import { SavedScreen } from './saved/SavedScreen';
import { SearchScreen } from './search/SearchScreen';
import { EditListingScreen } from './sell/EditListingScreen';
import { SellScreen } from './sell/SellScreen';
import { SellerScreen } from './sellers/SellerScreen';
import { SettingsScreen } from './settings/SettingsScreen';

export { translators } from '@/locales/translators';
export { createLazyServices } from '@/services/createLazyServices';
export { BackgroundTasks } from './BackgroundTasks';

export const components = { RecentlySoldRail, Suggestions };

export const screens = {
  Account: AccountScreen,
  Welcome: WelcomeScreen,
  Alerts: AlertsScreen,
  BlockedUsers: BlockedUsersScreen,
  Conversation: ConversationScreen,
  Inbox: InboxScreen,
  Listing: ListingScreen,
  MyListings: MyListingsScreen,
  Moderation: ModerationScreen,
  ModerationCase: ModerationCaseScreen,
  Model: ModelScreen,
  PriceIndex: PriceIndexScreen,
  RecentlySold: RecentlySoldScreen,
  DeleteAccount: DeleteAccountScreen,
  Privacy: PrivacyScreen,
  Terms: TermsScreen,
  Promote: PromoteScreen,
  Saved: SavedScreen,
  Search: SearchScreen,
  EditListing: EditListingScreen,
  Sell: SellScreen,
  Seller: SellerScreen,
  Settings: SettingsScreen,
  NotFound: NotFoundView,
};
