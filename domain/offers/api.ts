export interface OffersCalls {}
