import { useT } from '@/hooks/language/useLanguage';
import { useSavedStore } from '@/hooks/saved/useSavedStore';
import { useSavedWatches } from '@/hooks/saved/useSavedWatches';
import { openScreen } from '@/hooks/shell/navigation';
import { Screen } from '../layout/Screen';
import { LoadableList } from '../ui/LoadableList';
import { StateCard } from '../ui/StateCard';
import { Tabs } from '../ui/Tabs';
import { SavedSearchCard } from './SavedSearchCard';
import { SavedWatchRow } from './SavedWatchRow';

export function SavedView({ tab }: { tab: 'watches' | 'searches' }) {
  const t = useT();
  const watches = useSavedWatches();
  const searches = useSavedStore((state) => state.searches);
  const searchAction = { label: t('saved.browse'), onPress: () => openScreen('Search') };
  return (
    <Screen title={t('common.nav.saved')} scroll={false}>
      <Tabs
        tabs={[
          { key: 'watches', label: t('saved.watches'), count: watches.data?.length },
          { key: 'searches', label: t('saved.searches'), count: searches.data?.length },
        ]}
        current={tab}
        onChange={(key) => openScreen('Saved', { tab: key })}
      />
      {tab === 'watches' && (
        <LoadableList
          items={watches}
          getKey={({ watch }) => watch.listingId}
          renderItem={(item) => <SavedWatchRow {...item} />}
          empty={
            <StateCard
              icon="heart-outline"
              title={t('saved.noWatchesTitle')}
              body={t('saved.noWatchesBody')}
              action={searchAction}
            />
          }
        />
      )}
      {tab === 'searches' && (
        <LoadableList
          items={searches}
          getKey={(search) => search.id}
          // The key resets the card's form state when the list recycles its cell.
          renderItem={(search) => <SavedSearchCard key={search.id} search={search} />}
          empty={
            <StateCard
              icon="bookmark-outline"
              title={t('saved.noSearchesTitle')}
              body={t('saved.noSearchesBody')}
              action={searchAction}
            />
          }
        />
      )}
    </Screen>
  );
}
