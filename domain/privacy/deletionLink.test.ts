import { expect, test } from '@jest/globals';
import { resolveDeletionLink } from './deletionLink';

function buildNativeLinkPath(continuePath) {
  const continueUrl = encodeURIComponent(`https://mahog.test${continuePath}`);
  const link = `https://auth.mahog.test/__/auth/action?mode=signIn&continueUrl=${continueUrl}`;
  return `/__/auth/links?link=${encodeURIComponent(link)}`;
}

test('maps a sign-in link for deletion to the deletion screen', () => {
  expect(resolveDeletionLink(buildNativeLinkPath('/delete-account'))).toBe('/delete-account');
});

test.each([buildNativeLinkPath('/welcome'), '/search?q=delete-account'])(
  'returns %s unchanged',
  (path) => {
    expect(resolveDeletionLink(path)).toBe(path);
  },
);
