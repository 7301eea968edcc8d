import { restoreLanguage, useLanguage } from '@/hooks/language/useLanguage';
import { STARTUP_ERROR_MESSAGES } from '@/locales/startupError';
import { StateCard } from '../ui/StateCard';
import { Column } from './Column';

/** Replaces the app when the messages of its language fail to load. */
export function StartupError() {
  const { title, body, retry } = STARTUP_ERROR_MESSAGES[useLanguage()];
  return (
    <Column fill justify="center">
      <StateCard
        icon="cloud-offline-outline"
        title={title}
        body={body}
        action={{ label: retry, onPress: restoreLanguage }}
      />
    </Column>
  );
}
