export const PriceIndexScreen = () => null;
