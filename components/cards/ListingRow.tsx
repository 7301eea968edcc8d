import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { Photo } from '../ui/Photo';
import { Row, Stack } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  thumbUrl: string | null;
  onPress(): void;
  /** Rendered inside the pressable area, so it must not contain buttons. */
  children: ReactNode;
  /** Trailing controls, rendered outside the pressable area. */
  end?: ReactNode;
  testID?: string;
}

export function ListingRow({ title, thumbUrl, onPress, children, end, testID }: Props) {
  return (
    <Row gap="xs" testID={testID}>
      <Tappable role="link" label={null} onPress={onPress} style={styles.main}>
        <Photo url={thumbUrl} alt="" style={styles.photo} />
        <Stack gap="xs" fill>
          <Text variant="strong" direction="auto" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </Stack>
      </Tappable>
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.ms },
  photo: { width: 84, height: 84, borderRadius: radius.capsule },
});
