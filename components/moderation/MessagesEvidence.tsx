import { radius, space } from '@/constants/metrics';
import { leftToRight } from '@/domain/language/bidi';
import type { EvidenceMessage } from '@/domain/moderation/types';
import { formatShekels } from '@/domain/money/formatShekels';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { EvidenceSection } from './EvidenceSection';

function MessageCopy({ message }: { message: EvidenceMessage }) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const sender = message.isFromReporter ? 'reporter' : 'reportedUser';
  return (
    <Stack gap="xs" style={[styles.message, styles[sender]]}>
      <Text variant="caption" color="secondary">
        {t(`moderation.evidence.${sender}`)} · {format.dateAndTime(message.sentAt)}
      </Text>
      {message.offerAmountIls !== null && (
        <Text variant="price">
          {t('moderation.evidence.offer', {
            price: leftToRight(formatShekels(message.offerAmountIls)),
          })}
        </Text>
      )}
      {message.text !== '' && (
        <Text selectable direction="auto" align="natural">
          {message.text}
        </Text>
      )}
    </Stack>
  );
}

export function MessagesEvidence({ messages }: { messages: EvidenceMessage[] }) {
  const t = useT();
  return (
    <EvidenceSection title={t('moderation.evidence.messages')}>
      {messages.map((message, index) => (
        <MessageCopy key={index} message={message} />
      ))}
    </EvidenceSection>
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: { maxWidth: '88%', padding: space.ms, borderRadius: radius.panel },
  reporter: { alignSelf: 'flex-end', backgroundColor: colors.page },
  reportedUser: { alignSelf: 'flex-start', backgroundColor: colors.accentTint },
}));
