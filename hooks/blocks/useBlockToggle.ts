import { MAX_BLOCK_COUNT } from '@/domain/blocks/limits';
import { AppError } from '@/domain/errors/AppError';
import { isolate } from '@/domain/language/bidi';
import { formatNumber } from '@/domain/money/formatShekels';
import { requireSignIn } from '../account/requireSignIn';
import { useAction } from '../core/useAction';
import { useT } from '../language/useLanguage';
import { requestConfirmation } from '../shell/useConfirm';
import { showError, showSuccess } from '../shell/useToast';
import { useBlockedIds } from './useBlockedIds';

/** Blocks `targetId` after confirmation, or unblocks them if they are blocked. */
export function useBlockToggle(targetId: string, targetName: string) {
  const t = useT();
  const blockedIds = useBlockedIds();
  const isBlocked = blockedIds.has(targetId);
  const name = isolate(targetName);

  const block = useAction(async ({ blocks }, userId: string) => {
    if (blockedIds.size >= MAX_BLOCK_COUNT)
      throw new AppError('blocks.errors.limit', { max: formatNumber(MAX_BLOCK_COUNT) });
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
