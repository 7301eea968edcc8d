import type { DemoContext } from './types';

export async function seedSaved(_demo: DemoContext): Promise<void> {}
