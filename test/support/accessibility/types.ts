import type { Locator, Page } from '@playwright/test';
import type { Translate } from '@/locales/types';
import type { AuditData } from './createAuditData';

export interface AuditContext {
  page: Page;
  t: Translate;
}

export type GetLocator = (context: AuditContext) => Locator;

export interface AuditCase {
  getPath(data: AuditData): string;
  /** Clicked in order after the path has opened. */
  controls?: GetLocator[];
  /** Visible once the state to audit has loaded. */
  content: GetLocator;
}
