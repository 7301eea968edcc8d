export const QuickSearch = (_props: { variant: 'hero' | 'header' }) => null;
