import cases from '@/test/cases/search-queries.json';
import { BRANDS, spellings } from '../watches/brands';
import { NICKNAMES } from '../watches/nicknames';
import { matchesQuery } from './matchesQuery';

test.each(cases)('$query on $brand $model $reference: $matches', ({ query, matches, ...watch }) => {
  expect(matchesQuery(query, watch)).toBe(matches);
});

/** A watch, queries that find it, and queries that don't. */
const KINDS = [
  [
    'Rolex|Submariner|126610LN',
    '|  |ref|rolexsubmariner|rolexsub|sub mariner|sub marnier|sumbariner|submerinar|submarnie|orlex|rollex|רולאקס|סבמארינר|סאב מארינר|הרולקס|שעון רולקס צוללן|ה-Submariner|והסאבמרינר|רולקססאבמרינר|rukex|xtcnrhbr|Rםךקס דונ|רםךקס submarnier|126610ךמ|M126610LN|126-610/ln|ref.126610|#126610|１２６６１０|rolex 1|sub ln|רוֹלֶקְס|rolex watch',
    '126610LV|126610 lv|116610|26610|1266100|hulk|starbucks|tudor|submersible|rolex dd|q126610|אומגה|סיקו|rolex x',
  ],
  [
    'Rolex|Submariner Date|116610LV',
    'hulk|האלק|הלק|rolex hluk|סאבמרינר דייט|יוךל',
    'kermit|no date',
  ],
  ['Rolex|Submariner|124060', 'sub no date|no-date', 'submariner date'],
  [
    'Rolex|GMT-Master II|m126710blnr-0002',
    "batman|בטמן|batgirl|batmn|gmt2|gmt ii|gmtmaster|gmtmasterii|blnr|126710 BLNR|ג'י אם טי|גי אמ טי מסטר 2",
    'pepsi|126710blro|gmt master 3|yacht master',
  ],
  ['Rolex|GMT-Master II|126711CHNR', 'root beer|rootbeer|רוטביר', 'sprite|coke'],
  ['Rolex|GMT-Master II Pepsi|', 'pepsi|פפסי', 'batman'],
  ['Rolex|Explorer|214270', 'explorer 1|explorer i|explorer 214', 'explorer 2|explorer ii'],
  ['Rolex|Explorer II|16550', 'explorer 2|אקספלורר 2|Explorer Ⅱ', 'explorer 1|freccione'],
  ['Rolex|Datejust 41|126334', "dj41|datejust 41mm|דייט ג'אסט|דיטגסט|41 126334", 'dj 36|day date'],
  [
    'Rolex|Sky-Dweller|326934',
    'skydweller|skydweler|סקאי דוולר',
    'sea dweller|seadweller|סי דוולר',
  ],
  [
    'Rolex|Cosmograph Daytona|116500LN',
    'panda|דיטונה|דאיטונה|daytonna|datyona',
    'datejust|דיי דייט',
  ],
  [
    'Omega|Speedmaster|310.30.42.50.01.001',
    'moonwatch|moon watch|ספיד מסטר|speed master|310 30 42|310.3|omgea|אומגא',
    'seamster|sea master|סימאסטר|סימסטר|snoopy|310.30.42.50.01.002|310.31|310 31|42.50',
  ],
  ['Omega|Planet Ocean 600M|', 'seamaster|omega po|פלאנט אושן', 'aqua terra|smp'],
  ['Omega|Seamaster Diver 300M|210.30.42.20.01.001', 'smp|seamaster 300|סי מאסטר', 'speedy'],
  [
    'Patek Philippe|Nautilus|5711/1A-010',
    'pp 5711|57111a|5711/1ש|פאטק|נאוטילס|patek philip|nautlius',
    '5711/1P|5711 1r|5711 5|5712|aquanaut',
  ],
  [
    'Audemars Piguet|Royal Oak|15202ST',
    'jumbo|royaloak|אודמר פיגה|רויל אוק|שפ|audemar piget',
    'roo|offshore',
  ],
  ['Audemars Piguet|Royal Oak Offshore|26470ST', 'ap roo|royal oak|off shore', 'jumbo'],
  ['Tudor|Black Bay Fifty-Eight|M79030N-0001', 'bb58|bb 58|79030n|בלק ביי 58|blackbay', 'bb54'],
  ['Panerai|Luminor|PAM01114', 'pam1114|1114|pam 01114|pam011|פאנראי', 'pam00111|pam114'],
  ['Panerai|Luminor|111', 'PAM00111|pam 111', 'pam112'],
  ['IWC|Pilot Mark XVIII|327001', 'IW327001|mark 18|mark xviii', 'mark xx|mark xvii|ap'],
  [
    'Jaeger-LeCoultre|Master Hometime|Q1628420',
    '1628420|le coultre|מאסטר|הומטיים|hometmie',
    '1628421',
  ],
  ['Oris|Aquis Date|01 733 7766 4135', '733 7766|017337766|אקוויס', '733 7767'],
  ['Oris|Aquis Date|733 7766 4135', '01 733 7766', '01 734'],
  ['Zenith|Chronomaster|03.3100.3600/69', '3.3100|03.3100|זנית', '03.3101'],
  ['A. Lange & Söhne|1815|235.026', 'lange and söhne|soehne|לאנגה 1815', 'lange 1'],
  ['Richard Mille|RM 011|', 'rm11|rm 011|rm011', 'rm 010|rm 12|rm11-01'],
  ['Breitling|Navitimer|AB0138', 'brietling|brightling|בריטלינג נויטיימר|ab 0138', 'ab0139'],
  ['Cartier|Panthère|', 'panthere|קרטיה|cartier’s|carteir', 'panerai|tank'],
  [
    'Doxa|Sub 300T Sharkhunter|',
    'doxa|דוקסה|shark hunter|sharkhnuter|גםסש|300t',
    'rolex|submariner',
  ],
  ['אדי|צלילה כחול|', 'אדי|blue diver', 'rolex'],
];

describe.each(KINDS)('%s', (text, found, missed) => {
  const [brand, model, reference] = text.split('|');
  const finds = (query) => matchesQuery(query, { brand, model, reference: reference || null });

  test('is found however it is asked for', () => {
    expect(found.split('|').filter((query) => !finds(query))).toEqual([]);
  });
  test('is not found by a search for another watch', () => {
    expect(missed.split('|').filter(finds)).toEqual([]);
  });
});

test.each([
  ['pasha de cartier', 'Pasha'],
  ['ballon bleu de cartier', 'Ballon Bleu'],
  ['פנתר דה קרטייה', 'Panthère'],
])('the official name %s finds a Cartier %s', (query, model) => {
  expect(matchesQuery(query, { brand: 'Cartier', model })).toBe(true);
});

test.each([
  ['gmt master ll', 'GMT-Master II'],
  ['explorer 2', 'Explorer ll'],
  ['explorer one', 'Explorer'],
])('the numeral in %s finds a Rolex %s', (query, model) => {
  expect(matchesQuery(query, { brand: 'Rolex', model })).toBe(true);
});

test.each([
  ['116610LN', true],
  ['16610', false],
])('SubC finds only ceramic references: %s', (reference, expected) => {
  expect(matchesQuery('subc', { brand: 'Rolex', model: 'Submariner', reference })).toBe(expected);
});

test.each(['moonswatch', 'moon swatch', 'מונסווטש'])('%s is not a typo of Moonwatch', (query) => {
  expect(matchesQuery(query, { brand: 'Omega', model: 'Speedmaster Professional' })).toBe(false);
});

test('every line is found at each keystroke of each of its spellings', () => {
  const missed = BRANDS.flatMap((brand) =>
    brand.models.flatMap((line) =>
      [`${brand.name} ${line.name}`, `${brand.he} ${line.he}`, ...spellings(line)]
        .flatMap((text) => [...text].map((_, at) => text.slice(0, at + 1)))
        // Half of a Roman numeral is another number.
        .filter((query) => !/ [ivx]+$/i.test(query))
        .filter((query) => !matchesQuery(query, { brand: brand.name, model: line.name })),
    ),
  );
  expect(missed).toEqual([]);
});

test('a maker’s name finds no other maker', () => {
  const strays = BRANDS.flatMap(({ name, he }) =>
    BRANDS.filter((other) => other.name !== name).flatMap((other) =>
      [name, he]
        .filter((query) => matchesQuery(query, { brand: other.name, model: other.models[0].name }))
        .map((query) => `${query}: ${other.name}`),
    ),
  );
  expect(strays).toEqual(['Seiko: Grand Seiko', 'סייקו: Grand Seiko']);
});

test('a nickname finds its references, and only under its maker', () => {
  for (const { brand, names, references } of NICKNAMES) {
    for (const reference of references) {
      const watch = { model: 'Z', reference };
      expect(names.filter((name) => !matchesQuery(name, { ...watch, brand }))).toEqual([]);
      expect(names.filter((name) => matchesQuery(name, { ...watch, brand: 'Ebel' }))).toEqual([]);
    }
  }
});
