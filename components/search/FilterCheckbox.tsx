import { formatNumber } from '@/domain/money/formatShekels';
import { Choice } from '../ui/Choice';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  count: number;
  isChecked: boolean;
  onToggle(): void;
}

export function FilterCheckbox({ label, count, isChecked, onToggle }: Props) {
  return (
    <Choice
      role="checkbox"
      label={label}
      checked={isChecked}
      onPress={onToggle}
      end={
        <Text variant="small" color="muted">
          {formatNumber(count)}
        </Text>
      }
    />
  );
}
