export const MyListingsScreen = () => null;
