import type { Page } from '@playwright/test';
import type { Translate } from '@/locales/types';
import type { GetLocator } from './types';

type Message = Parameters<Translate>;
type Role = Parameters<Page['getByRole']>[0];

export const locateTestId =
  (testId: string): GetLocator =>
  ({ page }) =>
    page.getByTestId(testId);

export const locateText =
  (...message: Message): GetLocator =>
  ({ page, t }) =>
    page.getByText(t(...message));

export const locateRole =
  (role: Role, ...message: Message): GetLocator =>
  ({ page, t }) =>
    page.getByRole(role, { name: t(...message), exact: true });

export const locateButton = (...message: Message) => locateRole('button', ...message);

export const locateDialog: GetLocator = ({ page }) => page.getByRole('dialog').getByRole('button');
