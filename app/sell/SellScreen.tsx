export const SellScreen = () => null;
