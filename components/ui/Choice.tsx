import type { ComponentProps } from 'react';
import { TOUCH_TARGET } from '@/constants/metrics';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICONS_BY_ROLE = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['ellipse-outline', 'radio-button-on'],
} as const;

interface Props extends ComponentProps<typeof ListRow> {
  role: keyof typeof ICONS_BY_ROLE;
  checked: boolean;
}

/** A checkbox or a radio button with its label. */
export function Choice({ checked, ...props }: Props) {
  const [uncheckedIcon, checkedIcon] = ICONS_BY_ROLE[props.role];
  return (
    <ListRow
      end={null}
      style={{ minHeight: TOUCH_TARGET }}
      {...props}
      aria-checked={checked}
      start={
        <Icon
          name={checked ? checkedIcon : uncheckedIcon}
          size={22}
          color={checked ? 'text' : 'muted'}
        />
      }
    />
  );
}
