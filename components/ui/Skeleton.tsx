import { View, type ViewStyle } from 'react-native';
import { radius } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { useColors } from '@/hooks/theme/useColors';
import { Row, Stack } from './Stack';

/** Loading placeholder block. */
export function Skeleton(
  shape: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius'>,
) {
  return <View style={{ backgroundColor: useColors().skeleton, borderRadius: 6, ...shape }} />;
}

export function SkeletonRows({ count = 4, photo = 84 }: { count?: number; photo?: number }) {
  const t = useT();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="ms">
          <Skeleton width={photo} height={photo} borderRadius={radius.capsule} />
          <Stack gap="sm" fill>
            <Skeleton width="70%" height={14} />
            <Skeleton width="40%" height={12} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
