export const ConversationScreen = () => null;
