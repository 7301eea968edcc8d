import { after, HOUR } from '../time/durations';
import { getDisplayState } from './displayState';
import { getAllowedActions, getAvailableActions } from './lifecycle';

const now = new Date('2027-01-08T10:00:00Z');
const offer = {
  madeBy: 'buyer',
  status: 'pending',
  transition: null,
  createdAt: now,
  expiresAt: null,
};

test.each([
  ['seller', 'pending', ['accept', 'counter', 'decline']],
  ['buyer', 'pending', ['withdraw']],
  ['seller', 'accepted', ['cancelDeal']],
  ['buyer', 'accepted', ['cancelDeal']],
  ['seller', 'declined', []],
  ['seller', 'withdrawn', []],
  ['seller', 'expired', []],
])("the %s's actions on the buyer's %s offer are %j", (party, status, expected) => {
  expect(getAllowedActions({ ...offer, status }, party, now)).toEqual(expected);
});

test('an offer allows no action after 72 hours, even if it is stored as pending', () => {
  expect(getAllowedActions(offer, 'seller', after(now, 72 * HOUR))).toEqual([]);
});

test.each([
  [{ listing: { status: 'paused' }, canContact: true }, ['accept', 'decline']],
  [{ listing: { status: 'sold' }, canContact: true }, []],
  [{ listing: { status: 'active' }, canContact: false }, ['decline']],
])('with %j, the available actions are %j', (context, expected) => {
  expect(getAvailableActions(offer, 'seller', context, now)).toEqual(expected);
});

test.each([
  ['buyer', {}, 'pending'],
  ['seller', {}, 'awaitingUser'],
  ['seller', { expiresAt: now }, 'expired'],
  ['buyer', { status: 'declined', transition: 'counter' }, 'countered'],
  ['buyer', { status: 'declined', transition: 'acceptOther' }, 'declined'],
  ['buyer', { status: 'withdrawn', transition: 'cancelDeal' }, 'cancelled'],
])('the %s sees an offer with %j as %s', (party, overrides, expected) => {
  expect(getDisplayState({ ...offer, ...overrides }, party, now)).toBe(expected);
});
