import { useBlocks } from '@/hooks/blocks/useBlocks';
import { useT } from '@/hooks/language/useLanguage';
import { Screen } from '../layout/Screen';
import { AsyncContent } from '../ui/AsyncContent';
import { SkeletonRows } from '../ui/Skeleton';
import { StateCard } from '../ui/StateCard';
import { Text } from '../ui/Text';
import { VirtualList } from '../ui/VirtualList';
import { BlockedUserRow } from './BlockedUserRow';

export function BlockedUsersView({ userId }: { userId: string }) {
  const t = useT();
  const blocks = useBlocks(userId);
  return (
    <Screen title={t('blocks.title')} width="form" scroll={false}>
      <AsyncContent
        value={blocks}
        loading={<SkeletonRows photo={44} />}
        empty={
          <StateCard
            icon="ban-outline"
            title={t('blocks.emptyTitle')}
            body={t('blocks.emptyBody')}
          />
        }
      >
        {(data) => (
          <>
            <Text color="secondary">{t('blocks.explanation')}</Text>
            <VirtualList
              data={data}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <BlockedUserRow key={item.id} userId={item.blockedId} />}
            />
          </>
        )}
      </AsyncContent>
    </Screen>
  );
}
