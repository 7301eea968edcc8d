import { type Ref, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { shadows } from '@/constants/effects';
import { maxWidth, radius, space } from '@/constants/metrics';
import { NO_FILTERS, type SearchFilters } from '@/domain/search/criteria';
import { useT } from '@/hooks/language/useLanguage';
import { useRecentSearches } from '@/hooks/search/useRecentSearches';
import { useSuggestions } from '@/hooks/search/useSuggestions';
import { useLayout } from '@/hooks/theme/useLayout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { RecentSearchRow, SuggestionRow } from './SuggestionRows';

/** In a shorter window, only `SHORT_WINDOW_ROW_COUNT` rows fit above the keyboard. */
const SHORT_WINDOW_HEIGHT = 700;
const SHORT_WINDOW_ROW_COUNT = 4;

// On web, a mouse down would blur the input and unmount the panel before the click.
const KEEP_INPUT_FOCUS = {
  onMouseDown: (event: { preventDefault(): void }) => event.preventDefault(),
};

export interface SuggestionsHandle {
  highlightedQuery: string | undefined;
  moveHighlight(step: 1 | -1): void;
}

export interface SuggestionsProps {
  query: string;
  filters?: SearchFilters;
  /** Number of results under the panel. Suggestions are hidden unless one would change it. */
  resultCount?: number;
  onSelect(query: string): void;
  /** Called after a recent search is removed, together with its focusable row. */
  onRemoveRecent(): void;
  ref: Ref<SuggestionsHandle>;
}

/** Floating panel with completions of `query`, or recent searches while `query` is blank. */
export function Suggestions({
  query,
  filters = NO_FILTERS,
  resultCount,
  onSelect,
  onRemoveRecent,
  ref,
}: SuggestionsProps) {
  const t = useT();
  const { height, contentWidth } = useLayout();
  const maxRowCount = height < SHORT_WINDOW_HEIGHT ? SHORT_WINDOW_ROW_COUNT : Infinity;
  const suggestions = useSuggestions(query, filters).slice(0, maxRowCount);
  const { recentQueries, removeRecentQuery } = useRecentSearches();
  const [highlight, setHighlight] = useState({ query, index: -1 });

  const isBlank = query.trim() === '';
  const canChangeResults = suggestions.some(({ count }) => count !== resultCount);
  const suggestedQueries = canChangeResults ? suggestions.map((row) => row.query) : [];
  const rowQueries = isBlank ? recentQueries.slice(0, maxRowCount) : suggestedQueries;
  const highlightedIndex = highlight.query === query ? highlight.index : -1;

  useImperativeHandle(ref, () => ({
    highlightedQuery: rowQueries[highlightedIndex],
    moveHighlight(step) {
      const index = Math.max(-1, Math.min(highlightedIndex + step, rowQueries.length - 1));
      setHighlight({ query, index });
    },
  }));

  function removeRow(recentQuery: string) {
    removeRecentQuery(recentQuery);
    onRemoveRecent();
  }

  if (rowQueries.length === 0) return null;
  const title = t(isBlank ? 'search.recent' : 'search.suggestions');
  return (
    <Panel
      {...KEEP_INPUT_FOCUS}
      role="group"
      aria-label={title}
      padding="sm"
      gap="none"
      style={[styles.panel, { minWidth: Math.min(contentWidth, maxWidth.dialog) }]}
    >
      {isBlank && (
        <Text variant="eyebrow" color="secondary" style={styles.title}>
          {title}
        </Text>
      )}
      {isBlank
        ? rowQueries.map((recentQuery, index) => (
            <RecentSearchRow
              key={recentQuery}
              query={recentQuery}
              isHighlighted={index === highlightedIndex}
              onSelect={onSelect}
              onRemove={removeRow}
            />
          ))
        : suggestions.map((suggestion, index) => (
            <SuggestionRow
              key={index}
              suggestion={suggestion}
              isHighlighted={index === highlightedIndex}
              onSelect={onSelect}
            />
          ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Android delivers presses outside the parent's bounds, but not native scroll gestures, so the
  // panel must not be a ScrollView, and no ancestor inside the screen may clip its overflow.
  panel: {
    position: 'absolute',
    top: '100%',
    start: 0,
    width: '100%',
    marginTop: space.sm,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
  title: { padding: space.sm },
});
