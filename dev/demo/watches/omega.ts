import { COLOURS, STYLES } from '../../pictures/styles';
import { modelLine } from './modelLine';

const { black, brown, cream, green, navy, orange, red, silver, white } = COLOURS;

const moonwatch = modelLine('Omega', 'Speedmaster Professional', {
  ...STYLES.racing,
  accent: white,
});
const speedmaster = modelLine('Omega', 'Speedmaster', {
  ...STYLES.racing,
  counters: [3, 9],
  date: 'six',
});
const diver = modelLine('Omega', 'Seamaster Diver 300M', STYLES.waveDiver);
const aquaTerra = modelLine('Omega', 'Seamaster Aqua Terra', {
  ...STYLES.everyday,
  finish: 'stripes',
  hands: 'arrow',
  date: 'six',
});
const planetOcean = modelLine('Omega', 'Seamaster Planet Ocean', {
  ...STYLES.diver,
  indices: 'baton',
  hands: 'arrow',
  date: 'three',
});
const seamaster = modelLine('Omega', 'Seamaster', { ...STYLES.dress, date: 'three' });

export const OMEGA = [
  moonwatch(
    ['310.30.42.50.01.002', 2023, 'excellent', 'full set', 23_900],
    'The sapphire Moonwatch with calibre 3861 and a display back. Winding it every morning is half the pleasure. Still under warranty.',
    { strap: 'fiveLink' },
  ),
  moonwatch(
    ['311.30.42.30.01.005', 2018, 'good', 'full set', 17_200],
    'מונווטש עם זכוכית הסלייט והקופסה הגדולה, כולל זכוכית המגדלת ושתי הרצועות שלא נפתחו. שריטות קלות על הצמיד.',
  ),
  moonwatch(
    ['310.30.42.50.04.001', 2024, 'unworn', 'full set', 29_500],
    'הלוח הלבן בגימור לכה. קיבלתי במתנה והוא גדול עליי, אז נשאר בקופסה עם כל המדבקות.',
    { dial: white, handMetal: 'ceramic', accent: black, strap: 'fiveLink' },
  ),
  moonwatch(
    ['3590.50', 1994, 'good', 'watch only', 16_400],
    'Tritium dial that has aged to an even cream, with matching hands. Movement overhauled last year. On a handmade calf strap, without the bracelet.',
    { lume: cream, strap: 'leather', strapColour: brown },
  ),
  speedmaster(
    ['311.92.44.51.01.003', 2017, 'excellent', 'full set', 28_000],
    'Dark Side of the Moon in black ceramic. The case looks new, as ceramic does, and the strap was replaced in the summer.',
    { metal: 'ceramic', handMetal: 'steel', strap: 'leather' },
  ),
  speedmaster(
    ['332.10.41.51.10.001', 2023, 'excellent', 'full set', 26_500],
    'ספידמאסטר 57 עם לוח ירוק ומתיחה ידנית. דק ונוח בהרבה ממה שמצפים מכרונוגרף. יד ראשונה.',
    { dial: green, finish: 'sunburst', insert: undefined, hands: 'arrow' },
  ),
  speedmaster(
    ['329.30.44.51.04.001', 2020, 'good', 'box', 21_000],
    'דגם רייסינג אוטומטי, 44 מ״מ עם לוח לבן. שומר זמן מצוין. שריטה אחת בצד הגוף, לא מורגשת על היד.',
    { dial: white, handMetal: 'ceramic' },
  ),
  diver(
    ['210.30.42.20.03.001', 2022, 'excellent', 'full set', 14_900],
    'סימאסטר כחול עם לוח הגלים מקרמיקה. כולל צמיד מלא וגם רצועת גומי מקורית. מוכר לטובת שדרוג.',
    { dial: navy, insert: navy },
  ),
  diver(
    ['210.32.42.20.04.001', 2021, 'good', 'full set', 13_200],
    'The white dial on black rubber. It has dived in Eilat a dozen times and passed a pressure test in October. Light wear on the buckle.',
    { dial: white, handMetal: 'ceramic', strap: 'rubber', accent: red },
  ),
  diver(
    ['210.30.42.20.10.001', 2024, 'new', 'full set', 17_400],
    'New stock, in the deep green that turns almost black indoors. Stamped warranty card, wooden box and a tax invoice.',
    { dial: '#24432f', insert: '#24432f' },
  ),
  aquaTerra(
    ['220.10.41.21.02.001', 2020, 'excellent', 'full set', 14_500],
    'אקווה טרה 41 עם לוח כסוף ומחוג שניות כתום. שעון אחד למשרד, לים ולחתונה. מצב מצוין.',
    { dial: silver, handMetal: 'ceramic', accent: orange },
  ),
  planetOcean(
    ['2209.50.00', 2010, 'good', 'papers', 11_300],
    'First-generation Planet Ocean, 42 mm, with the orange bezel. Slimmer than the current one. Serviced two years ago, receipt included.',
    { insert: orange },
  ),
  seamaster(
    ['166.010', 1966, 'fair', 'watch only', 4_200],
    'סימאסטר וינטג׳ אוטומטי בציפוי זהב עבה. לוח מקורי עם פטינה עדינה ורצועה חדשה. ממהר כחצי דקה ביום ולא אטום למים.',
    { metal: 'gold', dial: cream, strapColour: brown },
  ),
];
