import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';
import { appendToDraft } from '@/hooks/chat/unsentStore';
import { useT } from '@/hooks/language/useLanguage';
import { Chip } from '../ui/Chip';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const QUESTION_KEYS = ['available', 'service', 'original', 'watchmaker'] as const;

/** Suggested questions for an empty conversation. Pressing one adds it to the draft. */
export function FirstQuestions({ conversationId }: { conversationId: string }) {
  const t = useT();
  const questions = QUESTION_KEYS.map((key) => t(`chat.questions.${key}`));
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Stack gap="xs">
        <Text variant="lead" align="center">
          {t('chat.startTitle')}
        </Text>
        <Text variant="small" color="secondary" align="center">
          {t('chat.startBody')}
        </Text>
      </Stack>
      <Stack gap="xs" align="center">
        {questions.map((question) => (
          <Chip
            key={question}
            label={question}
            onPress={() => appendToDraft(conversationId, question)}
          />
        ))}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.md },
});
