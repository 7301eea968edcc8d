import type { SearchCriteria } from '@/domain/search/criteria';
export const SaveSearchButton = (_props: { criteria: SearchCriteria; prominent?: boolean }) => null;
