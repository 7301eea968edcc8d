export const PromoteScreen = () => null;
