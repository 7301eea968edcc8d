export const RecentlySoldScreen = () => null;
