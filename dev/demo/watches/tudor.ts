import { COLOURS, STYLES } from '../../pictures/styles';
import { modelLine } from './modelLine';

const { black, brown, burgundy, navy, white } = COLOURS;

const blackBay = modelLine('Tudor', 'Black Bay', STYLES.vintageDiver);
const fiftyEight = modelLine('Tudor', 'Black Bay 58', STYLES.vintageDiver);
const gmt = modelLine('Tudor', 'Black Bay GMT', {
  ...STYLES.traveller,
  hands: 'snowflake',
  date: 'three',
  strap: 'threeLink',
});
const chrono = modelLine('Tudor', 'Black Bay Chrono', {
  ...STYLES.racing,
  indices: 'dots',
  hands: 'snowflake',
  counters: [3, 9],
  date: 'six',
});
const pelagos = modelLine('Tudor', 'Pelagos', {
  ...STYLES.diver,
  metal: 'titanium',
  hands: 'snowflake',
  handMetal: 'steel',
});

export const TUDOR = [
  blackBay(
    ['M7941A1A0RU-0003', 2023, 'excellent', 'full set', 13_400],
    'בלאק ביי בורדו מהדור האחרון, על צמיד חמש חוליות עם סוגר מתכוונן. נקנה בארץ, אחריות בתוקף.',
    { insert: burgundy, strap: 'fiveLink' },
  ),
  blackBay(
    ['79230N', 2019, 'good', 'full set', 9_300],
    'Gilt dial, 41 mm, on the aged leather strap. The fabric strap is still unworn in the box. A great first serious watch.',
    { strap: 'leather', strapColour: brown },
  ),
  blackBay(
    ['79230B', 2018, 'good', 'box', 8_900],
    'בזל כחול ומנגנון של שבעים שעות. נענד יום יום ויש סימני שימוש רגילים. גמיש מעט במחיר למי שסוגר השבוע.',
    { insert: navy, handMetal: 'steel' },
  ),
  fiftyEight(
    ['79030N', 2021, 'excellent', 'full set', 10_900],
    'The 39 mm that fits everyone. Riveted bracelet with all its links. Selling only because my Submariner finally arrived.',
  ),
  fiftyEight(
    ['79030B', 2022, 'excellent', 'full set', 10_200],
    'פיפטי אייט כחול, יד ראשונה. שמור מאוד ומדייק לשתי שניות ביום. מצרף שתי רצועות נאטו.',
    { dial: navy, insert: navy, handMetal: 'steel' },
  ),
  fiftyEight(
    ['79018V', 2022, 'unworn', 'full set', 41_000],
    'Solid brushed yellow gold with a green dial and an open case back. Rarely seen here. Both straps are unworn.',
    { metal: 'gold', dial: '#33522b', insert: '#33522b', strap: 'alligator', strapColour: brown },
  ),
  gmt(
    ['79830RB', 2020, 'good', 'full set', 10_800],
    'שני אזורי זמן, מושלם למי שעובד מול חו״ל. מנגנון התאריך טופל במסגרת האחריות ויש אישור.',
    { insert: navy, lowerInsert: burgundy },
  ),
  chrono(
    ['79360N', 2023, 'excellent', 'full set', 15_800],
    'Panda dial with screw-down pushers and a column-wheel movement. Worn perhaps ten times. The price is firm.',
    { dial: white, counterColour: black },
  ),
  pelagos(
    ['25407N', 2023, 'excellent', 'full set', 14_200],
    'פלאגוס 39 מטיטניום, כל כך קל ששוכחים שהוא על היד. כולל רצועת הגומי והמאריך לצלילה.',
  ),
];
