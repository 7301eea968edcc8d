import type { ReactNode } from 'react';
import { useLayout } from '@/hooks/theme/useLayout';
import { Panel } from '../ui/Panel';

const SMALL_PHONE_WIDTH = 360;

export function StepPanel({ children }: { children: ReactNode }) {
  const { width } = useLayout();
  return <Panel padding={width <= SMALL_PHONE_WIDTH ? 'md' : 'lg'}>{children}</Panel>;
}
