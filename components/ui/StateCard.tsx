import type { ReactNode } from 'react';
import { View } from 'react-native';
import { maxWidth, radius, space } from '@/constants/metrics';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Empty or error state with an optional action. */
export function StateCard({ icon, title, body, action, children }: Props) {
  const styles = useStyles();
  return (
    <Panel padding="xl" gap="sm" align="center" style={styles.card}>
      <View style={styles.circle}>
        <Icon name={icon} size={38} color="accentText" />
      </View>
      <Text role="heading" aria-level={2} variant="lead" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {body}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxWidth.state,
    marginVertical: space.lg,
    borderRadius: radius.card,
  },
  circle: {
    padding: 25,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  action: { marginTop: space.ms },
}));
