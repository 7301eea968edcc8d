import { findAddresses } from '../safety/findAddresses';
import { plainText, spansOf, textBefore } from '../safety/plainText';

const SCAM_SIGNS = ['deposit', 'courier', 'code', 'link'] as const;
type ScamSign = (typeof SCAM_SIGNS)[number];

const WORD_START = '(?<![a-zא-ת])[ובלכמשה]{0,3}';
const WORD_END = '(?![a-zא-ת])';

/** One of the first words and, soon after in the same sentence, one of the second. */
const near = (first: string, second: string) =>
  `(?:${first})${WORD_END}(?:[^.!?\\n]|\\.(?=\\d)){0,40}?${WORD_START}(?:${second})`;

const anyOf = (...phrases: string[]) =>
  new RegExp(`${WORD_START}(?:${phrases.join('|')})${WORD_END}`, 'g');

const PAY =
  'pay|paying|payment|transfer|wire|money|half(?! an? )|(?:send|need)(?: me)? ₪?\\d[\\d,]{1,8}';
const PAY_HE =
  'תעביר[יו]?|להעביר|העבר[יה]?|תשלמ[יו]|תשלם|לשלם|תשלום|תפקיד[יו]?|להפקיד|כסף|חצי(?! (?:שעה|יום))|סכום|אחוז|שקל|ש"ח';
const TELL = "send|give|tell|read|share|forward|text|need|what'?s|what is";
const TELL_HE =
  'ת?שלח[יו]?|לשלוח|ת?תן|ת?תני|לתת|תגידי?|להגיד|תקריאי?|להקריא|תעבירי?|להעביר|תכתוב|תכתבי|צריך|מה';

const PHRASES: Record<ScamSign, RegExp> = {
  deposit: anyOf(
    '(?<!safe |safety )deposit(?! box)|down[- ]?payment|advance payment|an advance|pre-?pay(?:ment)?',
    '(?:holding|reservation|booking|advance|up-?front) (?:fee|payment)|western union|moneygram|gift ?cards?',
    near(
      PAY,
      '(?<!thanks |thank you )in advance|up[- ]?front|to (?:hold|reserve)|before (?:we meet|meeting|i ship|i send)',
    ),
    near(PAY, "first(?! (?:owner|thing|time|service))|i'?ll (?:hold|reserve)"),
    'מקדמה|מקדמת|פי?קדון|עי?רבון|דמי (?:רצינות|קדימה|שי?ריון)|ווסטרן יוניון',
    near(
      PAY_HE,
      '(?<!תודה )מראש(?! (?:העין|פינה))|לפני (?:הפגישה|המפגש|שני?פגש|שאשלח)|לשריין|אשריין|אשמור',
    ),
    near('תעביר[יו]?|תשלם|תשלמי', 'קודם(?! (?:את )?ה?(?:תמונ|סרטון|פרטים))'),
    'קודם (?:תעביר[יו]?|תשלם|תשלמי)',
  ),
  courier: anyOf(
    'couriers?|dhl|fedex|(?:by|via|with) ups|ups (?:will|driver)|(?:a|my) (?:driver|messenger)',
    '(?:delivery|shipping|pick-?up) (?:agent|company|service|guy|man|person|driver)',
    'שליח|שליחים|שליחות|שליחויות|בלדר|(?:חברת|שירות) ה?(?:משלוחים|שילוח)|(?:אשלח|שולח) (?:לך )?(?:נהג|מונית)',
  ),
  code: anyOf(
    'otp|(?:verification|confirmation|security|login|sms|whatsapp|digit|one[- ]time) (?:code|password|pin)',
    near(
      TELL,
      '(?<!(?:reference|ref|model|clasp|country|date|door|gate|entry|building|zip|postal|bracelet|dealer) )code(?! (?:on|for|to|of) the (?:clasp|card|door|gate|building|case|bracelet|papers))',
    ),
    near(
      'code|digits',
      'sms|you (?:just )?(?:got|get|received?)|(?:i|we) (?:just )?sent|your phone',
    ),
    'קוד ה?(?:אימות|אישור|אבטחה|חד[- ]?פעמי)|סיסמ[הא] ה?חד[- ]?פעמית',
    near(
      TELL_HE,
      'קוד(?! (?:של |ש?על )?[הלב]?(?:דגם|כניסה|בניין|שער|דלת|סוגר|מדינה|חניה|חניון|צמיד))',
    ),
    near('קוד|ספרות', 'קיבלת|תקבלי?|נשלח|שלחתי|sms|סמס|מסרון'),
  ),
  link: anyOf(
    near(
      'click|tap|open|follow|visit|use|go to|pay|confirm|fill',
      '(?:this|the|my|that|following) (?:link|url)(?! (?:pin|screw))',
    ),
    '(?:click|tap) here|(?:payment|verification|tracking) link',
    near(
      'ת?לחצי|ת?לחץ|ללחוץ|(?:תי?|הי?|להי?)?כנסי?|ת?פתחי?|תאשרי?|תשלם|תשלמי|תמלאי?',
      'קישור|לינק',
    ),
    'ת?(?:לחץ|לחצי) כאן|(?:קישור|לינק) ל(?:תשלום|אימות|אישור)',
  ),
};

const DECLINED =
  /(?:\b(?:no|without|never|don'?t|do not|won'?t)|(?<![א-ת])ו?(?:בלי|ללא|אין|לא|אל))(?: (?:need|for|a|any|to|take|use|want|do|pay|send|צריך|צורך|עובד|עם|לוקח|משלם|רוצה|שולח)){0,4} $/;

/** What a chat message asks for that a scam typically asks for. A phone number is not a sign. */
export function findScamSigns(text: string): ScamSign[] {
  const source = plainText(text);
  const { plain } = source;
  const asksFor = (sign: ScamSign) =>
    spansOf(plain, PHRASES[sign]).some(({ start }) => !DECLINED.test(textBefore(plain, start)));
  return SCAM_SIGNS.filter(
    (sign) => asksFor(sign) || (sign === 'link' && findAddresses(source).links.length > 0),
  );
}
