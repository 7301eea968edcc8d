export interface ChatCalls {
  markConversationRead(input: { conversationId: string }): void;
}
