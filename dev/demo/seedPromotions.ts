import type { DemoContext } from './types';

export async function seedPromotions(_demo: DemoContext): Promise<void> {}
