import { findFocusedRoute, getPathFromState } from '@react-navigation/native';
import fc from 'fast-check';
import { registerServices } from '@/hooks/core/services';
import { flood, oddText, SEEDED } from '@/test/support/oddText';
import { createLinking } from './createLinking';

registerServices({
  config: { webUrl: 'https://mahog.test', firebase: { authDomain: 'auth.mahog.test' } },
});
const linking = createLinking();

const URL_UNITS = ['%', '%2F', '%E0%A4', '%ED%A0%80', '%00', '/', '..', '?', '&', '=', '#', 'a'];
const urlText = fc.string({ unit: fc.constantFrom(...URL_UNITS) });
const prefix = fc.constantFrom('/', '/listing/', '/seller/', '/inbox/', '/prices/', '/search?q=');

function resolveRoute(path) {
  const state = linking.getStateFromPath(path, linking.config);
  return state && findFocusedRoute(state);
}

test('any link resolves to a screen', () => {
  const singleLineText = oddText.filter((text) => /^.*$/.test(text));
  fc.assert(
    fc.property(prefix, fc.oneof(urlText, singleLineText), (start, rest) => {
      expect(resolveRoute(start + rest)).toBeDefined();
    }),
    SEEDED,
  );
});

test.each(['/listing/%', '/listing/%E0%A4%A', '/listing/a/b'])('%s opens Not found', (path) => {
  expect(resolveRoute(path)).toMatchObject({ name: 'NotFound' });
});

test('an escaped slash stays inside the id', () => {
  expect(resolveRoute('/listing/a%2Fedit')).toMatchObject({
    name: 'Listing',
    params: { id: 'a/edit' },
  });
});

test('any search query survives its link', () => {
  fc.assert(
    fc.property(
      fc.oneof(urlText, oddText).filter((q) => q !== '' && q.isWellFormed()),
      (q) => {
        const tabs = { name: 'Tabs', state: { routes: [{ name: 'Search', params: { q } }] } };
        expect(resolveRoute(getPathFromState({ routes: [tabs] }, linking.config)).params).toEqual({
          q,
        });
      },
    ),
    SEEDED,
  );
});

describe.each(['/listing/', '/search?q='])('after %s', (start) => {
  test.each(['%', '%E0', '/', 'a/', '&a=', 'ﷺ'])('a long repetition of %j resolves', (unit) => {
    expect(resolveRoute(start + flood(unit))).toBeDefined();
  });
});
