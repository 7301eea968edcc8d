import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Home: undefined;
  /** Search criteria and sort order as URL query parameters. */
  Search: Record<string, string | undefined> | undefined;
  Inbox: { filter?: string; open?: string } | undefined;
  Account: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Welcome: undefined;
  Listing: { id: string };
  Sell: { copyOf?: string } | undefined;
  EditListing: { id: string };
  MyListings: { tab?: string } | undefined;
  Promote: { id: string };
  Seller: { id: string };
  Saved: { tab?: string } | undefined;
  Alerts: undefined;
  Conversation: { id: string };
  PriceIndex: undefined;
  Model: { modelKey: string };
  RecentlySold: undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  Terms: undefined;
  Privacy: undefined;
  Moderation: { tab?: string } | undefined;
  ModerationCase: { id: string };
  NotFound: undefined;
};

/** All screens of the tab and stack navigators. */
export type Destinations = TabRoutes & Omit<Routes, 'Tabs'>;

export interface ScreenProps<Name extends keyof Destinations> {
  route: { params: Destinations[Name] };
}
