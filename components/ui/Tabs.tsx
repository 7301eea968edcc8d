import { ScrollView, View } from 'react-native';
import { TOUCH_TARGET } from '@/constants/metrics';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Row } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Key extends string> {
  tabs: readonly { key: Key; label: string; count?: number }[];
  current: Key;
  onChange(key: Key): void;
}

export function Tabs<Key extends string>({ tabs, current, onChange }: Props<Key>) {
  const styles = useStyles();
  return (
    <View style={styles.rule}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="tablist" gap="lg">
          {tabs.map(({ key, label, count }) => {
            const active = key === current;
            return (
              <Tappable
                key={key}
                role="tab"
                label={null}
                aria-selected={active}
                onPress={() => onChange(key)}
                style={[styles.tab, active && styles.active]}
              >
                <Text
                  variant="strong"
                  color={active ? 'text' : 'secondary'}
                  style={active && styles.bold}
                >
                  {label}
                </Text>
                {count !== undefined && (
                  <Text variant="label" color={active ? 'accentText' : 'muted'}>
                    {count}
                  </Text>
                )}
              </Tappable>
            );
          })}
        </Row>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rule: { borderBottomWidth: 1, borderColor: colors.line },
  tab: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  active: { borderColor: colors.text },
  bold: { fontWeight: '700' },
}));
