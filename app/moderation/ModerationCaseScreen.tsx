export const ModerationCaseScreen = () => null;
