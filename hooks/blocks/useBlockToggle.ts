import { isolate } from '@/domain/language/bidi';
import { requireSignIn } from '../account/requireSignIn';
import { useAction } from '../core/useAction';
import { useT } from '../language/useLanguage';
import { requestConfirmation } from '../shell/useConfirm';
import { showError, showSuccess } from '../shell/useToast';
import { useBlockedIds } from './useBlockedIds';

/** Blocks `targetId` after confirmation, or unblocks them if they are blocked. */
export function useBlockToggle(targetId: string, targetName: string) {
  const t = useT();
  const isBlocked = useBlockedIds().has(targetId);
  const name = isolate(targetName);

  const block = useAction(async ({ blocks }, userId: string) => {
    await blocks.blockUser(userId, targetId);
    showSuccess(t('blocks.blocked', { name }));
  }, showError);

  const unblock = useAction(async ({ blocks }, userId: string) => {
    await blocks.unblockUser(userId, targetId);
    showSuccess(t('blocks.unblocked', { name }));
  }, showError);

  async function confirmAndBlock(userId: string) {
    const isConfirmed = await requestConfirmation({
      title: t('blocks.confirmTitle', { name }),
      body: t('blocks.confirmBody'),
      confirmLabel: t('blocks.block'),
      destructive: true,
    });
    if (isConfirmed) await block.run(userId);
  }

  const toggleBlock = () =>
    requireSignIn(({ id }) => {
      if (id !== targetId) void (isBlocked ? unblock.run(id) : confirmAndBlock(id));
    });

  return { isBlocked, isBusy: block.busy || unblock.busy, toggleBlock };
}
