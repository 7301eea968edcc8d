import { isolate } from '@/domain/language/bidi';
import type { SearchCriteria } from '@/domain/search/criteria';
import { useT } from '@/hooks/language/useLanguage';
import { useCriteriaLabels } from '@/hooks/search/useCriteriaLabels';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';

export function CriteriaPills({ criteria }: { criteria: SearchCriteria }) {
  const t = useT();
  const getLabels = useCriteriaLabels();
  const labels = getLabels(criteria);
  const query = criteria.query.trim();
  return (
    <Row gap="xs" wrap>
      {query !== '' && <Pill icon="search" label={isolate(query)} />}
      {labels.map(({ key, label }) => (
        <Pill key={key} label={label} />
      ))}
      {query === '' && labels.length === 0 && <Pill label={t('saved.allWatches')} />}
    </Row>
  );
}
