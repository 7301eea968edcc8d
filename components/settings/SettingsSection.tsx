import type { ReactNode } from 'react';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function SettingsSection({ title, hint, children }: Props) {
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={2} variant="strong">
        {title}
      </Text>
      {children}
      {hint ? (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
