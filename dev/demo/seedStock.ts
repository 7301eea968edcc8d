import type { DemoContext } from './types';

export async function seedStock(_demo: DemoContext): Promise<void> {}
