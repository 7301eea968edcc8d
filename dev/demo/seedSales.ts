import type { DemoContext } from './types';

export async function seedSales(_demo: DemoContext): Promise<void> {}
