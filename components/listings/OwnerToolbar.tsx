import { StyleSheet } from 'react-native';
import { getOwnerActions, type OwnerAction } from '@/domain/listings/lifecycle';
import { listingTitle } from '@/domain/listings/title';
import type { Listing } from '@/domain/listings/types';
import { useT } from '@/hooks/language/useLanguage';
import { useOwnerActions } from '@/hooks/listings/useOwnerActions';
import { MarkSoldSheet } from '../sales/MarkSoldSheet';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Row, Stack } from '../ui/Stack';
import { ToolbarButton } from './ToolbarButton';

const ACTION_ICONS: Record<OwnerAction, IconName> = {
  edit: 'create-outline',
  restoreApproved: 'arrow-undo-outline',
  pause: 'pause-circle-outline',
  resume: 'play-circle-outline',
  sell: 'checkmark-circle-outline',
  promote: 'diamond-outline',
  copy: 'copy-outline',
  delete: 'trash-outline',
};

const MENU_ACTIONS: OwnerAction[] = ['copy', 'delete'];
const MAX_FULL_BUTTON_COUNT = 2;

interface Props {
  listing: Listing;
  /** Disables the compact icon layout that three or more actions get by default. */
  hasFullButtons?: boolean;
  onDeleted?(): void;
}

export function OwnerToolbar({ listing, hasFullButtons, onDeleted }: Props) {
  const t = useT();
  const { runAction, busyAction, openSheet, openMenu, closeSheet } = useOwnerActions(
    listing,
    onDeleted,
  );

  const actions = getOwnerActions(listing);
  const hasMenu = actions.length > MAX_FULL_BUTTON_COUNT;
  const visibleActions = hasMenu
    ? actions.filter((action) => !MENU_ACTIONS.includes(action))
    : actions;
  const isCompact = !hasFullButtons && visibleActions.length > MAX_FULL_BUTTON_COUNT;

  function getButtonProps(action: OwnerAction) {
    const isFix = action === 'edit' && listing.status === 'rejected';
    return {
      label: t(`listings.actions.${isFix ? 'fix' : action}`),
      variant: isFix || action === 'promote' ? 'accent' : 'outlined',
      busy: action === busyAction,
      onPress: () => runAction(action),
    } as const;
  }

  return (
    <>
      <Row gap={isCompact ? 'none' : 'sm'} wrap={!isCompact}>
        {visibleActions.map((action) =>
          isCompact ? (
            <ToolbarButton key={action} {...getButtonProps(action)} icon={ACTION_ICONS[action]} />
          ) : (
            <Button key={action} {...getButtonProps(action)} bar style={styles.button} />
          ),
        )}
        {hasMenu && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('listings.actions.more')}
            onPress={openMenu}
          />
        )}
      </Row>
      {openSheet === 'menu' && (
        <Sheet title={listingTitle(listing)} onClose={closeSheet}>
          <Stack gap="none">
            {MENU_ACTIONS.map((action) => (
              <ListRow
                key={action}
                label={t(`listings.actions.${action}`)}
                icon={ACTION_ICONS[action]}
                danger={action === 'delete'}
                end={null}
                onPress={() => runAction(action)}
              />
            ))}
          </Stack>
        </Sheet>
      )}
      {openSheet === 'markSold' && (
        <MarkSoldSheet
          listing={listing}
          onClose={closeSheet}
          onDeleteInstead={() => runAction('delete')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
