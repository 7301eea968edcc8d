export interface AlertsCalls {}
