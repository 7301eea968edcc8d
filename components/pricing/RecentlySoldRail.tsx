export const RecentlySoldRail = () => null;
