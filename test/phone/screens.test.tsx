import { screen, within } from '@testing-library/react-native';
import { PATHS } from '@/constants/paths';
import { LANGUAGES } from '@/domain/language/languages';
import { WIZARD_STEPS } from '@/domain/sell/steps';
import { translate } from '@/hooks/language/useLanguage';
import { navigationRef } from '@/hooks/shell/navigation';
import { ACTIVE_LISTING } from './fixtures/listings';
import { SELLER } from './fixtures/users';
import { SCREEN_CASES } from './screenCases';
import { FORM_SHEET_CASES, OTHER_SHEET_CASES } from './sheetCases';
import { pressButton, queryAllByType } from './support/elements';
import { launchApp, setUpApp } from './support/setUpApp';

setUpApp();

test('every route has a case', () => {
  const { Tabs, ...stackRoutes } = PATHS.screens;
  const routes = Object.keys({ ...Tabs.screens, ...stackRoutes });
  expect(new Set(SCREEN_CASES.map(({ route }) => route))).toEqual(new Set(routes));
});

test('the screens run without the built-ins that Hermes lacks', () => {
  expect(Intl.RelativeTimeFormat).toBeUndefined();
});

describe.each(LANGUAGES)('in %s', (language) => {
  test.each(SCREEN_CASES)('mahog://$path opens $route', async (screenCase) => {
    const { route, path, user, text, messageKey } = screenCase;
    await launchApp({ path, user, language });
    expect(navigationRef.getCurrentRoute().name).toBe(route);
    expect(screen.queryAllByText(text ?? translate(messageKey), { exact: false })).not.toEqual([]);
  });

  test.each([...FORM_SHEET_CASES, ...OTHER_SHEET_CASES])(
    'the $name sheet opens',
    async ({ path, user, openSheet }) => {
      await launchApp({ path, user, language });
      await openSheet();
      const [modal] = queryAllByType('Modal');
      expect(within(modal).getByLabelText(translate('common.close'))).toBeOnTheScreen();
    },
  );

  test('Continue opens each wizard step in turn', async () => {
    await launchApp({ path: 'listing/rejected/edit', user: SELLER, language });
    for (const step of WIZARD_STEPS.slice(1)) {
      await pressButton('common.continue');
      expect(screen.getByText(translate(`sell.steps.${step}.lead`))).toBeOnTheScreen();
    }
  });

  test('the price chart draws its line', async () => {
    await launchApp({ path: `prices/${ACTIVE_LISTING.modelKey}`, language });
    expect(queryAllByType('RNSVGPath')).not.toEqual([]);
  });
});
