export interface PrivacyCalls {}
