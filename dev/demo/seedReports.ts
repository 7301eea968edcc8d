import type { DemoContext } from './types';

export async function seedReports(_demo: DemoContext): Promise<void> {}
