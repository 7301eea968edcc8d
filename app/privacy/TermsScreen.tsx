export const TermsScreen = () => null;
