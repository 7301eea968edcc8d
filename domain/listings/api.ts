export interface ListingsCalls {}
