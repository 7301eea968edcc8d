import { COLOURS, STYLES } from '../../pictures/styles';
import { modelLine } from './modelLine';

const {
  black,
  blue,
  brown,
  champagne,
  cream,
  graphite,
  green,
  olive,
  red,
  silver,
  turquoise,
  white,
} = COLOURS;

const submariner = modelLine('Rolex', 'Submariner', { ...STYLES.diver, date: 'lens' });
const gmtMaster = modelLine('Rolex', 'GMT-Master II', STYLES.traveller);
const datejust = modelLine('Rolex', 'Datejust', STYLES.fluted);
const daytona = modelLine('Rolex', 'Daytona', STYLES.racing);
const dayDate = modelLine('Rolex', 'Day-Date', { ...STYLES.fluted, strap: 'threeLink' });
const oysterPerpetual = modelLine('Rolex', 'Oyster Perpetual', STYLES.everyday);
const explorer = modelLine('Rolex', 'Explorer', {
  ...STYLES.everyday,
  indices: 'quarters',
  hands: 'roundel',
});

export const ROLEX = [
  gmtMaster(
    ['126710BLRO', 2023, 'excellent', 'full set', 76_500],
    'פפסי על צמיד ג׳ובילי, נקנה אצל היבואן הרשמי. נענד בעיקר בטיסות ושמור בכספת. כל החוליות, התגים והחשבונית המקורית.',
    { insert: blue, lowerInsert: red },
  ),
  submariner(
    ['126610LN', 2022, 'excellent', 'full set', 49_500],
    'The 41 mm Submariner Date, from its first owner. Never polished, with light desk marks on the clasp only. Happy to meet at a watchmaker of your choice.',
  ),
  submariner(
    ['126610LV', 2024, 'unworn', 'full set', 58_900],
    'סטארבקס שלא נענד מעולם. חיכיתי לו שנתיים, ובינתיים קניתי דגם אחר. הצמיד לא קוצר ואחריות היצרן בתוקף.',
    { insert: green },
  ),
  submariner(
    ['124060', 2021, 'excellent', 'full set', 42_000],
    'No date, no magnifier, perfectly symmetrical. Gains about a second a day. All links and both tags are in the box.',
    { date: undefined },
  ),
  submariner(
    ['116610LV', 2017, 'excellent', 'full set', 68_000],
    'האלק, עם הלוח הירוק שכבר לא מייצרים. לא עבר ליטוש והקצוות חדים. בדיקת אטימות נעשתה בחודש שעבר.',
    { insert: green, dial: green, finish: 'sunburst' },
  ),
  submariner(
    ['126613LB', 2022, 'excellent', 'full set', 61_500],
    'Steel and yellow gold with the royal blue sunburst dial. A few hairlines on the centre links, as you would expect. Far better in sunlight than in any photo.',
    { trim: 'gold', insert: blue, dial: blue, finish: 'sunburst' },
  ),
  submariner(
    ['16610', 2004, 'good', 'box', 31_500],
    'סאבמרינר 40 מ״מ עם בזל אלומיניום. מלווה אותי כמעט עשרים שנה ועבר טיפול מלא לפני שנתיים. התעודות אבדו במעבר דירה, והמחיר בהתאם.',
    { lume: cream },
  ),
  submariner(
    ['116610LN', 2016, 'good', 'papers', 38_900],
    'An honest daily wearer with the 40 mm case. Scratches on the bracelet, none on the crystal or ceramic. Warranty card and last service receipt included.',
  ),
  gmtMaster(
    ['126710BLNR', 2021, 'excellent', 'full set', 59_000],
    'Batman on the Oyster bracelet. Bought locally and worn in rotation with three other watches. No trades, thank you.',
    { lowerInsert: blue, accent: blue, strap: 'threeLink' },
  ),
  gmtMaster(
    ['126711CHNR', 2022, 'excellent', 'full set', 67_500],
    'רוט ביר, פלדה וזהב אדום. שעון חם ומיוחד שמתאים גם לחליפה וגם לטי שירט. סימני שימוש קלים על הסוגר בלבד.',
    { trim: 'rose', lowerInsert: brown, accent: undefined, strap: 'threeLink' },
  ),
  gmtMaster(
    ['126713GRNR', 2024, 'unworn', 'full set', 72_000],
    'Yellow Rolesor with the grey and black bezel, on a Jubilee. Unworn and unsized. Viewing by appointment.',
    { trim: 'gold', lowerInsert: graphite, accent: undefined },
  ),
  gmtMaster(
    ['16710', 2001, 'good', 'watch only', 41_000],
    'בזל קוקה קולה, לוח ומחוגים מקוריים. יש מעט חופש בצמיד, כמקובל בגיל הזה. אפשר לבדוק בכל מעבדה שתבחרו.',
    { lowerInsert: red, strap: 'threeLink' },
  ),
  datejust(
    ['126334', 2023, 'excellent', 'full set', 47_900],
    'דייטג׳אסט 41 בשילוב המבוקש: לוח כחול, בזל מחורץ מזהב לבן וצמיד ג׳ובילי. נענד באירועים בלבד.',
  ),
  datejust(
    ['126233', 2020, 'excellent', 'full set', 44_500],
    'The classic 36 mm in steel and yellow gold, with a champagne dial. The bracelet is tight and the fluting is crisp. Sized for a 17 cm wrist, spare links included.',
    { trim: 'gold', dial: champagne },
  ),
  datejust(
    ['126300', 2024, 'new', 'full set', 39_800],
    'חדש לגמרי, לוח ירוק מנטה ובזל חלק. נמכר עם חשבונית מס ואחריות יצרן מלאה.',
    { bezel: 'smooth', dial: '#47806a', strap: 'threeLink' },
  ),
  datejust(
    ['126331', 2021, 'excellent', 'papers', 52_000],
    'Chocolate dial with Everose gold, 41 mm. One small mark on the lower left lug, which I will gladly show in person. Comes with its card and a travel pouch.',
    { trim: 'rose', dial: brown },
  ),
  datejust(
    ['16234', 1997, 'fair', 'watch only', 18_500],
    'היה של אבא שלי. לוח כסוף נקי, 36 מ״מ. עובד, אבל לא עבר טיפול שנים רבות והצמיד מעט רפוי. אשמח שיגיע למי שיענוד אותו.',
    { dial: silver, indices: 'needle' },
  ),
  daytona(
    ['116500LN', 2021, 'excellent', 'full set', 112_000],
    'White dial, black ceramic bezel. One owner, unpolished, complete down to the outer sleeve. Handover at a bank branch or an authorised service centre.',
    { dial: white, counterColour: black },
  ),
  daytona(
    ['116508', 2020, 'excellent', 'full set', 265_000],
    'דייטונה זהב צהוב עם הלוח הירוק. פריט אספנות שיצא מהכספת פעמים ספורות. פגישה בתיאום מראש, לרציניים בלבד.',
    { metal: 'gold', insert: undefined, dial: green, finish: 'sunburst' },
  ),
  daytona(
    ['126500LN', 2024, 'unworn', 'full set', 109_000],
    'הדור החדש עם הלוח השחור. לא נענד, כל החוליות במקום. אשקול טרייד על סאבמרינר בתוספת מזומן.',
    { counterColour: graphite },
  ),
  daytona(
    ['116503', 2018, 'good', 'full set', 69_500],
    'Two-tone Daytona with a champagne dial and black counters. Serviced last spring and lightly refinished then. The chronograph resets dead on zero.',
    { trim: 'gold', insert: undefined, dial: champagne, finish: 'sunburst', counterColour: black },
  ),
  daytona(
    ['116515LN', 2021, 'excellent', 'full set', 128_000],
    'דייטונה זהב אדום עם לוח שוקולד על רצועת אויסטרפלקס. נוח להפליא גם בקיץ. סט מלא, יד ראשונה.',
    { metal: 'rose', dial: brown, finish: 'sunburst', counterColour: black, strap: 'rubber' },
  ),
  dayDate(
    ['228235', 2022, 'excellent', 'full set', 178_000],
    'Day-Date 40 in Everose with the olive dial. Full-length President bracelet with no stretch. A recent insurance valuation comes with it.',
    { metal: 'rose', dial: olive, indices: 'needle' },
  ),
  oysterPerpetual(
    ['126000', 2022, 'excellent', 'full set', 54_000],
    'לוח טורקיז, 36 מ״מ. יושב נהדר גם על יד קטנה. מצב מצוין, בלי מכות ובלי ליטוש.',
    { dial: turquoise },
  ),
  explorer(
    ['124270', 2022, 'good', 'full set', 25_900],
    'Back at 36 mm, as it should be. It has walked the Israel Trail with me and has a few scratches to show for it. Keeps excellent time.',
  ),
];
