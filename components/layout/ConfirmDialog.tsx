import { StyleSheet } from 'react-native';
import { maxWidth, radius } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { useConfirm } from '@/hooks/shell/useConfirm';
import { Button } from '../ui/Button';
import { Heading } from '../ui/Heading';
import { Overlay } from '../ui/Overlay';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Stack';

export function ConfirmDialog() {
  const t = useT();
  const { pending } = useConfirm();
  if (!pending) return null;
  const decline = () => pending.respond(false);
  return (
    <Overlay label={pending.title} onClose={decline}>
      <Panel padding="lg" gap="lg" style={styles.dialog}>
        <Heading variant="heading" title={pending.title} lead={pending.body} />
        <Row wrap>
          <Button
            variant="outlined"
            label={pending.cancelLabel ?? t('common.cancel')}
            onPress={decline}
            style={styles.answer}
          />
          <Button
            variant={pending.destructive ? 'danger' : 'ink'}
            label={pending.confirmLabel}
            onPress={() => pending.respond(true)}
            style={styles.answer}
          />
        </Row>
      </Panel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '90%', maxWidth: maxWidth.dialog, borderRadius: radius.sheet },
  answer: { flexGrow: 1 },
});
