import { useState } from 'react';
import { Keyboard } from 'react-native';
import { radius, TOUCH_TARGET } from '@/constants/metrics';
import { isQueryTooLong } from '@/domain/search/criteria';
import { useT } from '@/hooks/language/useLanguage';
import { saveRecentSearch } from '@/hooks/search/saveRecentSearch';
import { openScreen } from '@/hooks/shell/navigation';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { SearchField } from './SearchField';

/** Search field that opens the Search screen on submit. */
export function QuickSearch({ variant }: { variant: 'hero' | 'header' }) {
  const t = useT();
  const styles = useStyles();
  const [query, setQuery] = useState('');

  function openSearch(submittedQuery: string) {
    if (isQueryTooLong(submittedQuery)) return;
    Keyboard.dismiss();
    setQuery('');
    void saveRecentSearch(submittedQuery);
    openScreen('Search', { q: submittedQuery.trim() || undefined });
  }

  return (
    <SearchField
      testID={`${variant}-search-input`}
      variant={variant}
      query={query}
      onChange={setQuery}
      onSubmit={openSearch}
      innerAction={
        variant === 'hero' && (
          <Tappable
            label={t('search.submit')}
            onPress={() => openSearch(query)}
            style={styles.submit}
          >
            <Icon name="arrow-forward" color="onInk" />
          </Tappable>
        )
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  submit: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.ink,
  },
}));
