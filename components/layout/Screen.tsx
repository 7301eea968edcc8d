import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';
import { Stack } from '../ui/Stack';
import { ActionBar } from './ActionBar';
import { Column, type ColumnWidth } from './Column';
import { TopBar, type TopBarProps } from './TopBar';

interface Props extends TopBarProps {
  width?: ColumnWidth;
  /** Pass false when `children` contains its own scrollable list. */
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** Standard screen layout: a title bar above one centred column. */
export function Screen({ width = 'reading', scroll = true, footer, children, ...bar }: Props) {
  return (
    <Stack gap="none" fill>
      <Column width={width}>
        <TopBar {...bar} />
      </Column>
      {scroll ? (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
          <Column width={width} gap="lg" style={styles.content}>
            {children}
          </Column>
        </ScrollView>
      ) : (
        <Column width={width} fill>
          {children}
        </Column>
      )}
      {footer ? <ActionBar width={width}>{footer}</ActionBar> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: space.sm, paddingBottom: space.xxl } });
