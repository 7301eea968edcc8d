import { getCaseActions } from './actions';

const ACTIVE_LISTING = {
  targetType: 'listing',
  openReports: [],
  isListingSold: false,
  isListingRemoved: false,
  isUserActive: true,
};

test.each([
  ['an unreported listing', {}, ['removeListing', 'suspendUser']],
  ['a sold listing', { isListingSold: true }, ['voidSale', 'removeListing', 'suspendUser']],
  [
    'a reported listing',
    { openReports: [{ reason: 'fake' }] },
    ['dismiss', 'removeListing', 'suspendUser'],
  ],
  [
    'a reported user',
    { targetType: 'user', openReports: [{ reason: 'abuse' }] },
    ['dismiss', 'suspendUser'],
  ],
  [
    'a held revision',
    { openReports: [{ reason: 'heldRevision' }] },
    ['approveRevision', 'rejectRevision', 'removeListing', 'suspendUser'],
  ],
  [
    'a held sale',
    { openReports: [{ reason: 'heldSale' }] },
    ['countSale', 'voidSale', 'removeListing', 'suspendUser'],
  ],
  ['a removed listing of a suspended user', { isListingRemoved: true, isUserActive: false }, []],
])('lists the actions for %s', (_name, overrides, expected) => {
  expect(getCaseActions({ ...ACTIVE_LISTING, ...overrides })).toEqual(expected);
});
