export interface ModerationCalls {}
