import { useState } from 'react';
import { type LayoutRectangle, ScrollView } from 'react-native';
import { space, TOUCH_TARGET } from '@/constants/metrics';
import { useScrollIntoView } from '@/hooks/core/useScrollIntoView';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { useLayout } from '@/hooks/theme/useLayout';
import { DirectionView } from './DirectionView';
import { Tappable } from './Tappable';
import { Text } from './Text';

const MAX_FULL_SIZE_TAB_COUNT = 4;

interface Props<Key extends string> {
  tabs: readonly { key: Key; label: string; count?: number }[];
  current: Key;
  onChange(key: Key): void;
}

/** On a phone the tabs fill the width, and scroll only if they do not fit. */
export function Tabs<Key extends string>({ tabs, current, onChange }: Props<Key>) {
  const styles = useStyles();
  const { wide } = useLayout();
  const [tabLayouts, setTabLayouts] = useState<Record<string, LayoutRectangle>>({});
  const scrollProps = useScrollIntoView(tabLayouts[current]);
  const isCompact = !wide && tabs.length > MAX_FULL_SIZE_TAB_COUNT;

  // The scroll view stays LTR because RTL scroll offsets differ between platforms.
  return (
    <DirectionView leftToRight style={styles.rule}>
      <ScrollView
        {...scrollProps}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <DirectionView role="tablist" style={[styles.tabList, wide && styles.wideTabList]}>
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
                  setTabLayouts((layouts) => ({ ...layouts, [key]: layout }))
                }
                style={[styles.tab, !wide && styles.phoneTab, isActive && styles.active]}
              >
                <Text
                  variant={isCompact ? 'label' : 'strong'}
                  color={isActive ? 'text' : 'secondary'}
                  style={isActive && styles.bold}
                >
                  {label}
                </Text>
                {count !== undefined && (
                  <Text
                    variant={isCompact ? 'tag' : 'label'}
                    color={isActive ? 'accentText' : 'muted'}
                  >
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
  tabList: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
  wideTabList: { gap: space.lg },
  phoneTab: { flexGrow: 1 },
  tab: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  active: { borderColor: colors.text },
  bold: { fontWeight: '700' },
}));
