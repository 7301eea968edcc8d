import { SearchView } from '@/components/search/SearchView';
import type { ScreenProps } from '@/types/navigation';

export const SearchScreen = ({ route }: ScreenProps<'Search'>) => (
  <SearchView params={route.params} />
);
