import { StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';
import type { SearchCriteria, Sort } from '@/domain/search/criteria';
import { useResultCountLabel } from '@/hooks/search/useResultCountLabel';
import { SaveSearchButton } from '../saved/SaveSearchButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SortButton } from './SortButton';

interface Props {
  criteria: SearchCriteria;
  sort: Sort;
  /** Undefined until the catalogue has loaded. */
  resultCount: number | undefined;
  onChangeSort(sort: Sort): void;
}

function ResultCount({ count }: { count: number }) {
  const label = useResultCountLabel(count);
  return (
    <Text
      testID="result-count"
      role="heading"
      aria-live="polite"
      variant="strong"
      style={styles.count}
    >
      {label}
    </Text>
  );
}

export function ResultsToolbar({ criteria, sort, resultCount, onChangeSort }: Props) {
  return (
    <Row wrap gap="none" justify="flex-end" style={styles.toolbar}>
      {resultCount !== undefined && <ResultCount count={resultCount} />}
      {resultCount ? <SaveSearchButton criteria={criteria} /> : null}
      <SortButton sort={sort} onChange={onChangeSort} />
    </Row>
  );
}

const styles = StyleSheet.create({ toolbar: { columnGap: space.xs }, count: { flexGrow: 1 } });
