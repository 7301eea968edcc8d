import { typography } from '@/constants/typography';
import { type Profile, useDisplayName } from '@/hooks/chat/useProfile';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

export function ProfileName({ profile, lineCount = 1 }: { profile: Profile; lineCount?: number }) {
  const name = useDisplayName(profile);
  if (profile === undefined) return <Skeleton width="60%" height={typography.strong.lineHeight} />;
  return (
    <Text variant="strong" direction="auto" numberOfLines={lineCount}>
      {name}
    </Text>
  );
}
