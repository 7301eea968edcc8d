import type { ReactNode } from 'react';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function EvidenceSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={3} variant="eyebrow" color="muted">
        {title}
      </Text>
      {children}
    </Stack>
  );
}
