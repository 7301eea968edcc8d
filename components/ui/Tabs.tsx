import { type ComponentRef, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { space, TOUCH_TARGET } from '@/constants/metrics';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { DirectionView } from './DirectionView';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Key extends string> {
  tabs: readonly { key: Key; label: string; count?: number }[];
  current: Key;
  onChange(key: Key): void;
}

export function Tabs<Key extends string>({ tabs, current, onChange }: Props<Key>) {
  const styles = useStyles();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const currentOffset = tabOffsets[current] ?? 0;
  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, currentOffset - space.huge), animated: false });
  }, [currentOffset]);

  // The scroll view stays LTR because RTL scroll offsets differ between platforms.
  return (
    <DirectionView leftToRight style={styles.rule}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <DirectionView role="tablist" style={styles.tabList}>
          {tabs.map(({ key, label, count }) => {
            const isActive = key === current;
            return (
              <Tappable
                key={key}
                role="tab"
                label={null}
                aria-selected={isActive}
                onPress={() => onChange(key)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabOffsets((offsets) => ({ ...offsets, [key]: layout.x }))
                }
                style={[styles.tab, isActive && styles.active]}
              >
                <Text
                  variant="strong"
                  color={isActive ? 'text' : 'secondary'}
                  style={isActive && styles.bold}
                >
                  {label}
                </Text>
                {count !== undefined && (
                  <Text variant="label" color={isActive ? 'accentText' : 'muted'}>
                    {count}
                  </Text>
                )}
              </Tappable>
            );
          })}
        </DirectionView>
      </ScrollView>
    </DirectionView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rule: { borderBottomWidth: 1, borderColor: colors.line },
  content: { flexGrow: 1 },
  tabList: { flexGrow: 1, flexDirection: 'row', gap: space.lg },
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
