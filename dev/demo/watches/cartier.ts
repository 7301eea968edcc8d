import { COLOURS, STYLES } from '../../pictures/styles';
import { modelLine } from './modelLine';

const { brown, green, navy, silver } = COLOURS;

const santos = modelLine('Cartier', 'Santos', STYLES.square);
const tankMust = modelLine('Cartier', 'Tank Must', STYLES.rectangle);
const tankLouis = modelLine('Cartier', 'Tank Louis', STYLES.rectangle);
const panthere = modelLine('Cartier', 'Panthère', { ...STYLES.square, strap: 'fiveLink' });
const ballonBleu = modelLine('Cartier', 'Ballon Bleu', {
  ...STYLES.parisian,
  dial: silver,
  finish: 'sunburst',
});

export const CARTIER = [
  tankLouis(
    ['WGTA0011', 2021, 'excellent', 'full set', 38_500],
    'Rose gold, large model, hand-wound. Slips under any cuff and has not dated in a hundred years. Original alligator strap and gold buckle.',
    { metal: 'rose', strapColour: brown },
  ),
  santos(
    ['WSSA0018', 2022, 'excellent', 'full set', 25_500],
    'סנטוס לארג׳ עם צמיד פלדה ורצועת עור שמתחלפים בלחיצה. שריטות שיער על הבזל, כמו בכל סנטוס שנענד.',
    { date: 'six' },
  ),
  santos(
    ['WSSA0030', 2023, 'excellent', 'full set', 26_900],
    'Large model with the graduated blue dial. Includes the unused rubber strap and every link, which you can adjust without tools.',
    { dial: navy, finish: 'sunburst', handMetal: 'steel', date: 'six' },
  ),
  santos(
    ['W2SA0016', 2021, 'good', 'full set', 31_000],
    'מידה מדיום, פלדה וזהב צהוב. מתאים לגבר ולאישה. נקנה בבוטיק בפריז ויש קבלה.',
    { trim: 'gold' },
  ),
  santos(
    ['WSSA0062', 2024, 'unworn', 'full set', 28_400],
    'Green dial, unworn, with the film still on the bezel. Both the bracelet and the green alligator strap are included.',
    { dial: green, finish: 'sunburst', handMetal: 'steel', date: 'six' },
  ),
  tankMust(
    ['WSTA0041', 2023, 'excellent', 'full set', 11_200],
    'טנק מאסט לארג׳, קוורץ. נענד בחתונה שלי ועוד פעמיים או שלוש. הרצועה כמו חדשה.',
  ),
  panthere(
    ['W2PN0007', 2020, 'excellent', 'box', 27_500],
    'פנתר מדיום בשילוב זהב ופלדה, יותר תכשיט משעון. הסוללה הוחלפה לאחרונה בשירות הרשמי.',
    { trim: 'gold' },
  ),
  ballonBleu(
    ['WSBB0039', 2022, 'good', 'papers', 17_800],
    'The 40 mm automatic on a navy alligator strap. Fine marks on the case back, and the cabochon is perfect. Certificate included.',
    { date: 'three', strapColour: navy },
  ),
];
