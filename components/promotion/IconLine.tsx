import type { ColorName } from '@/constants/colors';
import { Icon, type IconName } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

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
