export const EditListingScreen = () => null;
