export interface ChatCalls {}
