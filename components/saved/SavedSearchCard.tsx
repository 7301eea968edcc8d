import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '@/constants/metrics';
import type { SavedSearch } from '@/domain/saved/types';
import { toSearchParams } from '@/domain/search/criteriaParams';
import { useT } from '@/hooks/language/useLanguage';
import { useSavedSearchActions } from '@/hooks/saved/useSavedSearchActions';
import { openScreen } from '@/hooks/shell/navigation';
import { IconButton } from '../ui/IconButton';
import { PanelList } from '../ui/Panel';
import { Row } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { CriteriaPills } from './CriteriaPills';
import { SearchNameSheet } from './SearchNameSheet';

export function SavedSearchCard({ search }: { search: SavedSearch }) {
  const t = useT();
  const actions = useSavedSearchActions(search);
  const { name } = search;
  return (
    <>
      <PanelList>
        <Row testID="saved-search" gap="none" align="flex-start" style={styles.header}>
          <Tappable
            role="link"
            label={null}
            style={styles.link}
            onPress={() => openScreen('Search', toSearchParams(search))}
          >
            <Text variant="strong" direction="auto">
              {name}
            </Text>
            <CriteriaPills criteria={search} />
          </Tappable>
          <IconButton
            icon="create-outline"
            color="secondary"
            label={t('saved.renameSearch', { name })}
            onPress={() => actions.setIsRenaming(true)}
          />
          <IconButton
            icon="trash-outline"
            color="secondary"
            label={t('saved.deleteSearch', { name })}
            onPress={actions.confirmDeletion}
          />
        </Row>
        <Toggle label={t('saved.notify')} value={search.notify} onChange={actions.setNotify.run} />
      </PanelList>
      {actions.isRenaming && (
        <SearchNameSheet
          title={t('saved.rename')}
          name={actions.newName}
          isBusy={actions.renameSearch.busy}
          error={actions.renameSearch.error}
          onChangeName={actions.setNewName}
          onSubmit={actions.renameSearch.run}
          onClose={() => actions.setIsRenaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xs, marginEnd: -space.ms },
  link: { flex: 1, minHeight: TOUCH_TARGET, gap: space.sm, paddingVertical: space.ms },
});
