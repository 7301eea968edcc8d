import { useBlockToggle } from '@/hooks/blocks/useBlockToggle';
import { useT } from '@/hooks/language/useLanguage';
import { Button } from '../ui/Button';

interface Props {
  userId: string;
  name: string;
  /** Overrides the label that is shown while `userId` is not blocked. */
  label?: string;
}

export function BlockButton({ userId, name, label }: Props) {
  const t = useT();
  const { isBlocked, isBusy, toggleBlock } = useBlockToggle(userId, name);
  return (
    <Button
      variant="text"
      icon="ban-outline"
      label={isBlocked ? t('blocks.unblock') : (label ?? t('blocks.blockUser'))}
      busy={isBusy}
      onPress={toggleBlock}
    />
  );
}
