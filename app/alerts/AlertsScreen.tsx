export const AlertsScreen = () => null;
