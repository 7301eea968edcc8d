/** Maximum number of listings in one `updateStock` or `countListingInterest` request. */
export const STOCK_BATCH_SIZE = 20;
