import { StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';
import { useBlockToggle } from '@/hooks/blocks/useBlockToggle';
import { useCachedProfile, useDisplayName } from '@/hooks/chat/useProfile';
import { useT } from '@/hooks/language/useLanguage';
import { ProfileName } from '../chat/ProfileName';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Row, Stack } from '../ui/Stack';

export function BlockedUserRow({ userId }: { userId: string }) {
  const t = useT();
  const profile = useCachedProfile(userId);
  const name = useDisplayName(profile);
  const { isBusy, toggleBlock } = useBlockToggle(userId, name);
  return (
    <Panel testID="blocked-user" padding="ms" style={styles.row}>
      <Row gap="ms">
        <Avatar name={profile?.displayName ?? null} />
        <Stack fill>
          <ProfileName profile={profile} lineCount={3} />
        </Stack>
        <Button
          variant="outlined"
          label={t('blocks.unblock')}
          accessibilityLabel={t('blocks.unblockNamed', { name })}
          busy={isBusy}
          onPress={toggleBlock}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: space.sm } });
