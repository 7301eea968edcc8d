import { radius, space } from '@/constants/metrics';
import { isolate } from '@/domain/language/bidi';
import type { Suggestion } from '@/domain/search/suggestSearches';
import { useT } from '@/hooks/language/useLanguage';
import { useResultCountLabel } from '@/hooks/search/useResultCountLabel';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Photo } from '../ui/Photo';
import { Row } from '../ui/Stack';

interface RowProps {
  isHighlighted: boolean;
  onSelect(query: string): void;
}

export function SuggestionRow({
  suggestion,
  isHighlighted,
  onSelect,
}: RowProps & { suggestion: Suggestion }) {
  const styles = useStyles();
  const { kind, query, model, count, thumbUrl } = suggestion;
  const countLabel = useResultCountLabel(count);
  return (
    <ListRow
      testID="suggestion"
      label={isolate(query)}
      detail={kind === 'reference' && model ? `${isolate(model)} · ${countLabel}` : countLabel}
      start={<Photo url={thumbUrl} alt="" instant style={styles.thumbnail} />}
      aria-current={isHighlighted}
      onPress={() => onSelect(query)}
      style={[styles.suggestion, isHighlighted && styles.highlighted]}
    />
  );
}

export function RecentSearchRow({
  query,
  isHighlighted,
  onSelect,
  onRemove,
}: RowProps & { query: string; onRemove(query: string): void }) {
  const t = useT();
  const styles = useStyles();
  return (
    <Row gap="none" style={isHighlighted && styles.highlighted}>
      <ListRow
        testID="recent-search"
        icon="time-outline"
        label={isolate(query)}
        end={null}
        aria-current={isHighlighted}
        onPress={() => onSelect(query)}
        style={styles.recentSearch}
      />
      <IconButton
        icon="close"
        color="muted"
        label={t('search.removeRecent', { query })}
        onPress={() => onRemove(query)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  suggestion: { paddingVertical: space.xs, paddingStart: space.xs, paddingEnd: space.sm },
  recentSearch: { flex: 1, paddingStart: space.sm },
  highlighted: { borderRadius: radius.tile, backgroundColor: colors.skeleton },
  thumbnail: { width: 52, height: 52, borderRadius: radius.field },
}));
