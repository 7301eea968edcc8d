import { type ReactNode, use, useRef, useState } from 'react';
import { isQueryTooLong, SEARCH_LIMITS } from '@/domain/search/criteria';
import { useT } from '@/hooks/language/useLanguage';
import { useFocusWithin } from '@/hooks/search/useFocusWithin';
import { useColors } from '@/hooks/theme/useColors';
import { LazyComponentsContext } from '../layout/LazyComponentsContext';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input, type InputHandle } from '../ui/Input';
import { Notice } from '../ui/Notice';
import { Row, Stack } from '../ui/Stack';
import type { SuggestionsHandle, SuggestionsProps } from './Suggestions';
import {
  SEARCH_FIELD_COLORS,
  type SearchFieldVariant,
  useSearchFieldStyles,
} from './useSearchFieldStyles';

interface Props extends Pick<SuggestionsProps, 'query' | 'filters' | 'resultCount'> {
  variant: SearchFieldVariant;
  onChange(query: string): void;
  /** Receives the typed query or the selected suggestion. */
  onSubmit(query: string): void;
  onBlur?(): void;
  /** Rendered at the end of the field, inside its border. */
  innerAction?: ReactNode;
  /** Rendered beside the field. */
  outerAction?: ReactNode;
  testID: string;
}

/** Search input with suggestions. It is in the initial bundle, so `Suggestions` loads lazily. */
export function SearchField({
  variant,
  query,
  filters,
  resultCount,
  onChange,
  onSubmit,
  onBlur,
  innerAction,
  outerAction,
  testID,
}: Props) {
  const t = useT();
  const styles = useSearchFieldStyles();
  const colors = useColors();
  const lazyComponents = use(LazyComponentsContext);
  const inputRef = useRef<InputHandle>(null);
  const suggestionsRef = useRef<SuggestionsHandle>(null);
  const { hasFocus, focusHandlers } = useFocusWithin();
  const [isDismissed, setIsDismissed] = useState(false);
  const { text, hint } = SEARCH_FIELD_COLORS[variant];
  const isTooLong = isQueryTooLong(query);

  const focusInput = () => inputRef.current?.focus();

  function changeQuery(newQuery: string) {
    setIsDismissed(false);
    onChange(newQuery);
  }

  function clearQuery() {
    changeQuery('');
    focusInput();
  }

  function submitQuery(submittedQuery: string) {
    setIsDismissed(true);
    onSubmit(submittedQuery);
    inputRef.current?.blur();
  }

  function handleKey(key: string) {
    if (key === 'Escape') setIsDismissed(true);
    if (key === 'ArrowDown' || key === 'ArrowUp') {
      setIsDismissed(false);
      suggestionsRef.current?.moveHighlight(key === 'ArrowDown' ? 1 : -1);
    }
  }

  return (
    <Stack gap="sm" style={styles.container}>
      <Row>
        <Stack {...focusHandlers} gap="none" fill>
          <Row
            gap="none"
            style={[styles.box, styles[variant], hasFocus && { borderColor: colors[text] }]}
          >
            <Icon name="search" color={hint} />
            <Input
              ref={inputRef}
              testID={testID}
              label={t('search.fieldLabel')}
              placeholder={t('search.placeholder')}
              placeholderTextColor={colors[hint]}
              value={query}
              aria-invalid={isTooLong}
              enterKeyHint="search"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              onChangeText={changeQuery}
              onFocus={() => setIsDismissed(false)}
              onBlur={onBlur}
              onKeyPress={(event) => handleKey(event.nativeEvent.key)}
              onSubmitEditing={() => submitQuery(suggestionsRef.current?.highlightedQuery ?? query)}
              style={[styles.input, { color: colors[text] }]}
            />
            {query !== '' && (
              <IconButton
                icon="close-circle"
                color={hint}
                label={t('search.clearQuery')}
                onPress={clearQuery}
              />
            )}
            {innerAction}
          </Row>
          {lazyComponents && hasFocus && !isDismissed && !isTooLong && (
            <lazyComponents.Suggestions
              ref={suggestionsRef}
              query={query}
              filters={filters}
              resultCount={resultCount}
              onSelect={submitQuery}
              onRemoveRecent={focusInput}
            />
          )}
        </Stack>
        {outerAction}
      </Row>
      {isTooLong && (
        <Notice
          tone="error"
          message={t('search.errors.queryTooLong', { max: SEARCH_LIMITS.queryLength })}
        />
      )}
    </Stack>
  );
}
