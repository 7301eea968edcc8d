export const ReportButton = (_props: {
  target: { type: 'listing' | 'user'; id: string };
  conversationId?: string;
}) => null;
