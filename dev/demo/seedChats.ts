import type { DemoContext } from './types';

export async function seedChats(_demo: DemoContext): Promise<void> {}
