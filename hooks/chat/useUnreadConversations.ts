export const useUnreadConversations = (): number => 0;
