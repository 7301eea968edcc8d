export const BlockButton = (_props: { userId: string; name: string; label?: string }) => null;
