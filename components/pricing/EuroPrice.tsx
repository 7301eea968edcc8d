export const EuroPrice = (_props: { priceIls: number }) => null;
