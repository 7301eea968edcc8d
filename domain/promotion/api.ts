export interface PromotionCalls {}
