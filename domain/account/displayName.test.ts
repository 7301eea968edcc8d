import { flood } from '@/test/support/oddText';
import { checkDisplayName } from './displayName';

test.each([
  'Carmel Watches',
  'אספן מהצפון',
  'מחוג הזהב',
  'Mahogany Time',
  'Team Seiko',
  'Panama Hogs',
  'Sub 126610',
  'אב',
  'x'.repeat(30),
])('accepts %s', (value) => {
  expect(checkDisplayName(value)).toEqual({ ok: true, value });
});

test('removes extra whitespace and direction marks', () => {
  expect(checkDisplayName('\u200f  אספן \n מהצפון ')).toEqual({ ok: true, value: 'אספן מהצפון' });
});

const INVALID_NAMES_BY_REASON = {
  length: ['', ' a ', 'x'.repeat(31), '\u200d\u200d', '\u3164\u3164'],
  contact: ['Shop 050-555-0142', 'example.co.il', 'a@example.com'],
  controls: ['\u202egohaM', 'Shop\u2066'],
  reserved: [
    'Mahog',
    'MahogSupport',
    'TeamMahog',
    'M a h 0 g',
    'Mаhоg Deals',
    'Admin',
    'Admin 2',
    'Support Team',
    'Deleted  User',
    'מחוג',
    'צוות מחוג',
    'מחוג - תמיכה',
    'שירות לקוחות',
    'משתמש שנמחק',
    'משתמש מחוק',
  ],
};

describe.each(Object.entries(INVALID_NAMES_BY_REASON))('with reason %s', (reason, names) => {
  test.each(names)('rejects %j', (name) => {
    expect(checkDisplayName(name)).toEqual({ ok: false, reason });
  });
});

test('rejects a very long input with reason length', () => {
  expect(checkDisplayName(flood('a.'))).toEqual({ ok: false, reason: 'length' });
});
