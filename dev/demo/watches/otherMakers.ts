import { COLOURS, STYLES } from '../../pictures/styles';
import { modelLine } from './modelLine';

const { black, blue, brown, burgundy, graphite, ice, navy, red, silver, white } = COLOURS;

const royalOak = modelLine('Audemars Piguet', 'Royal Oak', STYLES.octagon);
const nautilus = modelLine('Patek Philippe', 'Nautilus', STYLES.porthole);
const aquanaut = modelLine('Patek Philippe', 'Aquanaut', {
  ...STYLES.porthole,
  finish: 'tapisserie',
  indices: 'arabic',
  strap: 'rubber',
});
const calatrava = modelLine('Patek Philippe', 'Calatrava', { ...STYLES.dress, counters: [6] });
const reverso = modelLine('Jaeger-LeCoultre', 'Reverso', STYLES.deco);
const luminor = modelLine('Panerai', 'Luminor Marina', STYLES.cushion);
const navitimer = modelLine('Breitling', 'Navitimer', STYLES.navigator);
const portugieser = modelLine('IWC', 'Portugieser', STYLES.regatta);
const markTwenty = modelLine('IWC', 'Pilot Mark XX', STYLES.pilot);
const carrera = modelLine('TAG Heuer', 'Carrera', STYLES.racing);
const heritage = modelLine('Grand Seiko', 'Heritage', {
  ...STYLES.dress,
  date: 'three',
  strap: 'threeLink',
});
const curvex = modelLine('Franck Muller', 'Cintrée Curvex', STYLES.tonneau);
const classicFusion = modelLine('Hublot', 'Classic Fusion', {
  ...STYLES.dress,
  bezel: 'screwed',
  hands: 'epee',
  date: 'three',
  strap: 'rubber',
});

export const OTHER_MAKERS = [
  royalOak(
    ['15500ST.OO.1220ST.01', 2021, 'excellent', 'full set', 168_000],
    'Blue Grande Tapisserie dial, 41 mm. Never polished, so every bevel is as it left Le Brassus. Inspection at your watchmaker is welcome.',
  ),
  royalOak(
    ['15400ST.OO.1220ST.02', 2016, 'good', 'full set', 112_000],
    'רויאל אוק עם לוח כסוף. חזר מטיפול מלא בשווייץ לפני שנה, עם כל המסמכים. סימן קטן על הבזל ליד השעה ארבע.',
    { dial: silver },
  ),
  nautilus(
    ['5711/1R-001', 2019, 'excellent', 'full set', 520_000],
    'נאוטילוס זהב אדום עם לוח חום, מאוסף פרטי. תעודת מקור וכל החוליות. הצגה בחדר כספות בלבד.',
    { metal: 'rose', dial: brown },
  ),
  nautilus(
    ['5711/1A-010', 2017, 'excellent', 'full set', 385_000],
    'The discontinued steel Nautilus. Second owner, with the Certificate of Origin and a complete service history. Payment by bank transfer only.',
  ),
  royalOak(
    ['15500OR.OO.D002CR.01', 2020, 'excellent', 'full set', 172_000],
    'Pink gold with a black dial, on alligator with the folding clasp. Quieter than the bracelet version and much lighter. A spare strap is included.',
    { metal: 'rose', dial: black, strap: 'alligator' },
  ),
  portugieser(
    ['IW371605', 2022, 'excellent', 'full set', 23_500],
    'פורטוגיזר כרונוגרף עם ספרות ומחוגים כחולים וגב שקוף. נענד לפגישות בלבד. האחריות הוארכה לשמונה שנים.',
    { dial: white, handMetal: 'blued', strapColour: navy },
  ),
  portugieser(
    ['IW371482', 2015, 'good', 'box', 36_000],
    'Rose gold with the slate dial. Serviced last year and fitted with a new strap. Soft marks on the case sides, nothing deep.',
    { metal: 'rose', dial: graphite },
  ),
  aquanaut(
    ['5167A-001', 2020, 'excellent', 'full set', 198_000],
    'אקוונאוט פלדה, 40 מ״מ. מגיע עם רצועה נוספת שלא נחתכה. אפשר לאמת את השעון אצל המשווק הרשמי לפני התשלום.',
    { dial: graphite },
  ),
  luminor(
    ['PAM01312', 2021, 'excellent', 'full set', 20_500],
    'Sandwich dial, 44 mm, three days of power reserve. The tan strap has softened nicely. Rubber strap and screwdriver included.',
    { date: 'three' },
  ),
  luminor(
    ['PAM01313', 2022, 'good', 'full set', 21_800],
    'לומינור מרינה עם לוח כחול. נוכחות רצינית על היד וקריאות מעולה בלילה. שפשוף קל על מגן הכתר.',
    { dial: navy, finish: 'sunburst', date: 'three', strap: 'alligator', strapColour: navy },
  ),
  reverso(
    ['Q397846J', 2022, 'excellent', 'full set', 31_500],
    'רברסו טריביוט בבורדו, מתיחה ידנית. הצד האחורי חלק ומחכה לחריטה שלכם. רצועת העור המקורית במצב מצוין.',
    { dial: burgundy, strap: 'leather', strapColour: burgundy },
  ),
  reverso(
    ['Q3858520', 2019, 'good', 'papers', 23_000],
    'Classic Large with small seconds and blued hands. The case slides and clicks home as it should. Not engraved.',
    { indices: 'arabic', hands: 'epee', handMetal: 'blued' },
  ),
  calatrava(
    ['5196J-001', 2012, 'excellent', 'papers', 69_000],
    'Yellow gold, 37 mm, hand-wound: everything a dress watch needs and nothing more. The hallmarks are deep and clear.',
    { metal: 'gold', strapColour: brown },
  ),
  navitimer(
    ['AB0138241C1P1', 2023, 'unworn', 'full set', 25_900],
    'נביטיימר 43 עם לוח תכלת קרח ומנגנון הבית. שעון תצוגה שלא נענד, עם אחריות מלאה.',
    { dial: ice, finish: 'sunburst', counterColour: black, strap: 'alligator' },
  ),
  navitimer(
    ['A23322', 2009, 'good', 'box', 13_900],
    'Bought when I got my pilot licence, and yes, I can show you how the slide rule works. Serviced three years ago. Some wear on the strap.',
    { strapColour: brown },
  ),
  carrera(
    ['CBN2A1A.BA0643', 2022, 'excellent', 'full set', 14_300],
    'קררה כרונוגרף 44 מ״מ, לוח כחול ובזל קרמי. שמונים שעות עתודה. יד ראשונה, מהיבואן.',
    { dial: blue, finish: 'sunburst', insert: navy },
  ),
  carrera(
    ['CBS2216.BA0041', 2024, 'new', 'full set', 20_900],
    'The 39 mm Glassbox with a silver panda dial. New, with the full manufacturer warranty. Part exchange considered.',
    { dial: silver, finish: 'sunburst', counterColour: black, accent: red, indices: 'needle' },
  ),
  markTwenty(
    ['IW328203', 2023, 'excellent', 'full set', 15_200],
    'שעון טייסים 40 מ״מ עם לוח כחול וחמישה ימי עתודה. הרצועה מתחלפת בלי כלים. כמעט ללא סימנים.',
    { dial: navy, finish: 'sunburst', strapColour: navy },
  ),
  heritage(
    ['SBGA211', 2021, 'excellent', 'full set', 16_500],
    'The Snowflake. Titanium, Spring Drive, and a blued second hand that glides without a tick. Gains about three seconds a month.',
    { dial: white, finish: 'lacquer', accent: blue },
  ),
  curvex(
    ['5850 SC', 2008, 'good', 'box', 24_000],
    'גוף טונו מעוגל מזהב אדום שיושב בדיוק על פרק היד. אוטומטי, אחרי טיפול, עם רצועת תנין חדשה.',
    { metal: 'rose' },
  ),
  classicFusion(
    ['542.NX.1171.RX', 2021, 'good', 'full set', 17_900],
    'Titanium, 42 mm, on black rubber. Light, slim and easy to wear all summer. Faint marks on the bezel.',
    { metal: 'titanium', handMetal: 'steel', dial: black },
  ),
];
