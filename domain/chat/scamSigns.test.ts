import fc from 'fast-check';
import { flood, oddText, SEEDED } from '@/test/support/oddText';
import { findScamSigns } from './scamSigns';

const ASKS = {
  deposit: [
    'I need a small deposit',
    'Pay 10% up front',
    'Transfer 2,000 to hold it',
    'Send me 500 first',
    "Send 1000 on Bit and I'll hold it",
    'צריך מקדמה של 2000',
    'תעביר לי 500 בביט מראש',
    'רק דמי רצינות',
    'תעביר 1000 ואשמור לך אותו',
    'והמקדמה?',
  ],
  courier: [
    'My courier will collect it',
    "I'll send a driver",
    'DHL will pick it up',
    'אשלח שליח מחר',
    'דרך חברת משלוחים',
    'השליח בדרך',
  ],
  code: [
    'Send me the code',
    'What is the 6-digit code?',
    'I need the OTP',
    'Read me the digits you just got',
    'תשלח לי את הקוד שקיבלת',
    'מה קוד האימות?',
    'יגיע אליך קוד ב-SMS',
  ],
  link: [
    'Pay at https://example.com/pay',
    'bit.ly/3abcd',
    'Click the link to get paid',
    'תיכנס לקישור',
    'לחץ על הלינק',
  ],
};

describe.each(Object.entries(ASKS))('%s', (sign, messages) => {
  test.each(messages)('%s', (message) => {
    expect(findScamSigns(message)).toEqual([sign]);
  });
});

test.each([
  'Is it still available?',
  'Call me on 050-555-0142',
  'Write to seller@example.com',
  'Can you send photos? Thanks in advance',
  'How do I pay, thanks in advance',
  'Send me photos first',
  'Does it have all the links? One link is missing',
  'What is the clasp code?',
  'It is in a safe deposit box',
  'No deposit needed',
  "I don't use couriers",
  'I can pay cash when we meet',
  'Any close-ups?',
  'תודה מראש',
  'אפשר לשלם במזומן, תודה מראש',
  'צריך לתאם מראש',
  'תודיע לי חצי שעה מראש',
  'Tell me half an hour in advance',
  'בלי מקדמה וללא שליחים',
  'מה הקוד לבניין?',
  'יש לינק נוסף לצמיד?',
  'יש נקודה על הלוח',
  'תעביר לי קודם תמונות',
  '',
])('"%s" is ordinary talk', (message) => {
  expect(findScamSigns(message)).toEqual([]);
});

test('each sign is named once, in a fixed order', () => {
  expect(
    findScamSigns('Open example.com, my courier needs the SMS code and a deposit. מקדמה!'),
  ).toEqual(['deposit', 'courier', 'code', 'link']);
});

test('odd text hides no request after it', () => {
  fc.assert(
    fc.property(oddText, (noise) => findScamSigns(`${noise}. צריך מקדמה`).includes('deposit')),
    SEEDED,
  );
});

test.each(['pay ', 'send ', 'ה', 'מה ', ' ', 'a.', 'no deposit '])(
  'a flood of "%s" hides no request',
  (piece) => {
    expect(findScamSigns(`${flood(piece)}! My courier comes`)).toEqual(['courier']);
  },
);
