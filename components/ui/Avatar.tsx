import { radius } from '@/constants/metrics';
import { useColors } from '@/hooks/theme/useColors';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

/** The initial of `name` in a circle. A null `name` denotes a deleted user. */
export function Avatar({ name, size = 44 }: { name: string | null; size?: number }) {
  const circle = {
    width: size,
    height: size,
    borderRadius: radius.pill,
    backgroundColor: useColors().solid,
  };
  return (
    <Stack aria-hidden align="center" justify="center" style={circle}>
      {name ? (
        <Text variant={size > 48 ? 'title' : 'lead'} color="onSolid" allowFontScaling={false}>
          {[...name][0]?.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person-outline" color="onSolid" />
      )}
    </Stack>
  );
}
