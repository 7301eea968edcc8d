export interface SalesCalls {}
