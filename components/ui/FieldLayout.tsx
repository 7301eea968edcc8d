import type { ReactNode } from 'react';
import { FIELD_HEIGHT, radius } from '@/constants/metrics';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface FieldLayoutProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** A control with its label above, and its error or hint below. */
export function FieldLayout({
  label,
  hint,
  error,
  children,
}: FieldLayoutProps & { children: ReactNode }) {
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export function FieldError({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <Icon name="alert-circle" size={18} color="error" />
      <Stack fill>
        <Text variant="small" color="error">
          {message}
        </Text>
      </Stack>
    </Row>
  );
}

/** Border styles shared by all fields. */
export const useFieldStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  focused: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.error },
}));
