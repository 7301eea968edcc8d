import type { SearchCriteria } from '@/domain/search/criteria';
import { useT } from '@/hooks/language/useLanguage';
import { useSaveSearch } from '@/hooks/saved/useSaveSearch';
import { useLayout } from '@/hooks/theme/useLayout';
import { Button } from '../ui/Button';
import { Toggle } from '../ui/Toggle';
import { CriteriaPills } from './CriteriaPills';
import { DuplicateSearchSheet } from './DuplicateSearchSheet';
import { SearchNameSheet } from './SearchNameSheet';

/** Below this screen width, the icon would wrap the results toolbar. */
const MIN_WIDTH_FOR_ICON = 360;

interface Props {
  criteria: SearchCriteria;
  /** Renders a filled button instead of a text button. */
  prominent?: boolean;
}

export function SaveSearchButton({ criteria, prominent }: Props) {
  const t = useT();
  const { draft, duplicate, save, openSheet, closeSheet, updateDraft } = useSaveSearch(criteria);
  const hasIcon = useLayout().width >= MIN_WIDTH_FOR_ICON;
  const icon = duplicate ? 'bookmark' : 'bookmark-outline';
  return (
    <>
      <Button
        testID="save-search"
        variant={prominent ? 'ink' : 'text'}
        icon={hasIcon ? icon : undefined}
        label={t(duplicate ? 'saved.searchSaved' : 'saved.saveSearch')}
        onPress={openSheet}
      />
      {draft && duplicate && <DuplicateSearchSheet search={duplicate} onClose={closeSheet} />}
      {draft && !duplicate && (
        <SearchNameSheet
          title={t('saved.saveSearch')}
          name={draft.name}
          isBusy={save.busy}
          error={save.error}
          onChangeName={(name) => updateDraft({ name })}
          onSubmit={() => save.run(draft)}
          onClose={closeSheet}
        >
          <CriteriaPills criteria={draft} />
          <Toggle
            label={t('saved.notify')}
            detail={t('saved.notifyDetail')}
            value={draft.notify}
            onChange={(notify) => updateDraft({ notify })}
          />
        </SearchNameSheet>
      )}
    </>
  );
}
