import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FIELD_HEIGHT, space } from '@/constants/metrics';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends Omit<TappableProps, 'label' | 'children'> {
  label: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
  start?: ReactNode;
  /** Replaces the trailing chevron. */
  end?: ReactNode;
}

/** Pressable row for use in a `PanelList`. */
export function ListRow({
  label,
  detail,
  icon,
  danger,
  start,
  end = <Icon name="chevron-forward" size={18} color="muted" />,
  style,
  ...props
}: Props) {
  return (
    <Tappable {...props} label={null} style={[styles.row, style]}>
      {start}
      {icon && <Icon name={icon} color={danger ? 'error' : 'secondary'} />}
      <Stack gap="none" fill>
        <Text color={danger ? 'error' : 'text'}>{label}</Text>
        {detail ? (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {end}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingVertical: space.sm,
  },
});
