import { resolve } from 'node:path';
import type { StackConfig } from '@/dev/stack/stackConfig';

export const TEST_STACK_CONFIG: StackConfig = {
  name: 'test',
  dataDir: resolve('.data/test'),
  host: 'localhost',
};
