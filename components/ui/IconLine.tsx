import type { ColorName } from '@/constants/colors';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
}

export function IconLine({ icon, iconColor = 'mintText', text }: Props) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color={iconColor} />
      <Stack fill>
        <Text variant="small">{text}</Text>
      </Stack>
    </Row>
  );
}
