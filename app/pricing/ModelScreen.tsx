export const ModelScreen = () => null;
