import { StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { useDecisionForm } from '@/hooks/moderation/useDecisionForm';
import { useIsModerator } from '@/hooks/moderation/useIsModerator';
import { Button } from '../ui/Button';
import { DecisionSheet } from './DecisionSheet';

/** Renders nothing unless the current user is a moderator. */
export function VoidSaleButton({ saleId }: { saleId: string }) {
  const t = useT();
  const isModerator = useIsModerator();
  const form = useDecisionForm();
  if (!isModerator) return null;
  return (
    <>
      <Button
        variant="text"
        label={t('moderation.actions.voidSale.label')}
        onPress={() =>
          form.openSheet({
            action: 'voidSale',
            target: { type: 'listing', id: saleId },
            reportIds: [],
          })
        }
        style={styles.button}
      />
      <DecisionSheet form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginTop: -space.lg, marginEnd: -space.sm },
});
