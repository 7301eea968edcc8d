import type { ReactNode } from 'react';
import type { TextVariant } from '@/constants/typography';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  eyebrow?: string;
  /** One sentence under the title. */
  lead?: string;
  variant?: Extract<TextVariant, 'section' | 'title' | 'heading' | 'lead'>;
  end?: ReactNode;
}

export function Heading({ title, eyebrow, lead, variant = 'title', end }: Props) {
  return (
    <Row align="flex-end">
      <Stack gap="xs" fill>
        {eyebrow ? (
          <Text variant="eyebrow" color="accentText">
            {eyebrow}
          </Text>
        ) : null}
        <Text role="heading" aria-level={2} variant={variant}>
          {title}
        </Text>
        {lead ? <Text color="secondary">{lead}</Text> : null}
      </Stack>
      {end}
    </Row>
  );
}
