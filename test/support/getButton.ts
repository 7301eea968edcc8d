import type { Locator, Page } from '@playwright/test';

export const getButton = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name, exact: true });
