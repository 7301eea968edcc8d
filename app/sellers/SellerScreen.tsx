export const SellerScreen = () => null;
