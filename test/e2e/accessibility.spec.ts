import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { PATHS } from '@/constants/paths';
import { translators } from '@/locales/translators';
import { PHONE_STATE_CASES, ROUTE_CASES, STATE_CASES } from '../support/accessibility/auditCases';
import { type AuditData, createAuditData } from '../support/accessibility/createAuditData';
import type { AuditCase, AuditContext, GetLocator } from '../support/accessibility/types';
import { expect, test } from '../support/browser';
import { navigateInApp } from '../support/navigateInApp';

const WCAG_21_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

const MODES = [
  { name: 'English, light, phone', t: translators.en, options: {}, stateCases: PHONE_STATE_CASES },
  {
    name: 'Hebrew, dark, wide',
    t: translators.he,
    options: { locale: 'he-IL', colorScheme: 'dark', viewport: { width: 1280, height: 844 } },
    stateCases: STATE_CASES,
  },
] as const;

const { Welcome, ...SIGNED_IN_CASES } = ROUTE_CASES;

test.describe.configure({ timeout: 240_000 });

let data: AuditData;
test.beforeAll(async ({ backend }) => {
  data = await createAuditData(backend);
});

async function findViolations(page: Page): Promise<string[]> {
  // Legacy mode skips the extra page that axe opens for cross-origin frames. The app has none.
  const results = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_21_AA_TAGS)
    .analyze();
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
  );
}

async function auditCases(context: AuditContext, cases: Record<string, AuditCase>) {
  const { page } = context;
  const findVisible = (getLocator: GetLocator) =>
    getLocator(context).filter({ visible: true }).first();

  for (const [name, { getPath, controls = [], content }] of Object.entries(cases)) {
    await test.step(name, async () => {
      await navigateInApp(page, getPath(data));
      for (const control of controls) await findVisible(control).click();
      await expect(findVisible(content)).toBeVisible();
      expect.soft(await findViolations(page), name).toEqual([]);
      await page.keyboard.press('Escape');
    });
  }
}

test('every route has an audit case', () => {
  const { Tabs, ...stackScreens } = PATHS.screens;
  const routeNames = Object.keys({ ...Tabs.screens, ...stackScreens });
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routeNames.sort());
});

for (const { name, t, options, stateCases } of MODES) {
  test.describe(name, () => {
    test('Welcome has no WCAG 2.1 AA violation', async ({ openPage }) => {
      const page = await openPage(null, Welcome.getPath(), options);
      await auditCases({ page, t }, { Welcome });
    });

    test('no signed-in screen has a WCAG 2.1 AA violation', async ({ openPage }) => {
      await auditCases({ page: await openPage(data.user, '/', options), t }, SIGNED_IN_CASES);
    });

    test('no sheet, dialog or wizard step has a WCAG 2.1 AA violation', async ({ openPage }) => {
      await auditCases({ page: await openPage(data.user, '/', options), t }, stateCases);
    });
  });
}
