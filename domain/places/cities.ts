import type { Language } from '../language/languages';

/** Listings and profiles store the id, so a name may change but an id may not. */
const BY_REGION = {
  north: [
    ['acre', 'Acre', 'עכו'],
    ['afula', 'Afula', 'עפולה'],
    ['arraba', 'Arraba', 'עראבה'],
    ['beit-shean', "Beit She'an", 'בית שאן'],
    ['kafr-kanna', 'Kafr Kanna', 'כפר כנא'],
    ['karmiel', 'Karmiel', 'כרמיאל'],
    ['katzrin', 'Katzrin', 'קצרין'],
    ['kfar-tavor', 'Kfar Tavor', 'כפר תבור'],
    ['kfar-vradim', 'Kfar Vradim', 'כפר ורדים'],
    ['kiryat-shmona', 'Kiryat Shmona', 'קריית שמונה'],
    ['maalot-tarshiha', "Ma'alot-Tarshiha", 'מעלות-תרשיחא'],
    ['maghar', 'Maghar', 'מע׳אר'],
    ['migdal-haemek', 'Migdal HaEmek', 'מגדל העמק'],
    ['nahariya', 'Nahariya', 'נהריה'],
    ['nazareth', 'Nazareth', 'נצרת'],
    ['nof-hagalil', 'Nof HaGalil', 'נוף הגליל'],
    ['ramat-yishai', 'Ramat Yishai', 'רמת ישי'],
    ['rosh-pina', 'Rosh Pina', 'ראש פינה'],
    ['safed', 'Safed', 'צפת'],
    ['sakhnin', 'Sakhnin', 'סח׳נין'],
    ['shefa-amr', 'Shefa-Amr', 'שפרעם'],
    ['tamra', 'Tamra', 'טמרה'],
    ['tiberias', 'Tiberias', 'טבריה'],
    ['yokneam', 'Yokneam', 'יקנעם'],
    ['elsewhere-north', 'Elsewhere in the North', 'יישוב אחר בצפון'],
  ],
  haifa: [
    ['atlit', 'Atlit', 'עתלית'],
    ['baqa-al-gharbiyye', 'Baqa al-Gharbiyye', 'באקה אל-גרבייה'],
    ['binyamina', 'Binyamina', 'בנימינה'],
    ['caesarea', 'Caesarea', 'קיסריה'],
    ['daliyat-al-karmel', 'Daliyat al-Karmel', 'דאלית אל-כרמל'],
    ['hadera', 'Hadera', 'חדרה'],
    ['haifa', 'Haifa', 'חיפה'],
    ['harish', 'Harish', 'חריש'],
    ['kiryat-ata', 'Kiryat Ata', 'קריית אתא'],
    ['kiryat-bialik', 'Kiryat Bialik', 'קריית ביאליק'],
    ['kiryat-motzkin', 'Kiryat Motzkin', 'קריית מוצקין'],
    ['kiryat-tivon', 'Kiryat Tivon', 'קריית טבעון'],
    ['kiryat-yam', 'Kiryat Yam', 'קריית ים'],
    ['nesher', 'Nesher', 'נשר'],
    ['or-akiva', 'Or Akiva', 'אור עקיבא'],
    ['pardes-hanna-karkur', 'Pardes Hanna-Karkur', 'פרדס חנה-כרכור'],
    ['tirat-carmel', 'Tirat Carmel', 'טירת כרמל'],
    ['umm-al-fahm', 'Umm al-Fahm', 'אום אל-פחם'],
    ['zikhron-yaakov', "Zikhron Ya'akov", 'זכרון יעקב'],
    ['elsewhere-haifa', 'Elsewhere in the Haifa area', 'יישוב אחר באזור חיפה'],
  ],
  sharon: [
    ['even-yehuda', 'Even Yehuda', 'אבן יהודה'],
    ['herzliya', 'Herzliya', 'הרצליה'],
    ['hod-hasharon', 'Hod HaSharon', 'הוד השרון'],
    ['kadima-zoran', 'Kadima-Zoran', 'קדימה-צורן'],
    ['kfar-saba', 'Kfar Saba', 'כפר סבא'],
    ['kfar-shmaryahu', 'Kfar Shmaryahu', 'כפר שמריהו'],
    ['kfar-yona', 'Kfar Yona', 'כפר יונה'],
    ['kokhav-yair', 'Kokhav Yair', 'כוכב יאיר'],
    ['netanya', 'Netanya', 'נתניה'],
    ['qalansawe', 'Qalansawe', 'קלנסווה'],
    ['raanana', "Ra'anana", 'רעננה'],
    ['ramat-hasharon', 'Ramat HaSharon', 'רמת השרון'],
    ['tayibe', 'Tayibe', 'טייבה'],
    ['tel-mond', 'Tel Mond', 'תל מונד'],
    ['tira', 'Tira', 'טירה'],
    ['elsewhere-sharon', 'Elsewhere in the Sharon', 'יישוב אחר בשרון'],
  ],
  centre: [
    ['ariel', 'Ariel', 'אריאל'],
    ['azor', 'Azor', 'אזור'],
    ['bat-yam', 'Bat Yam', 'בת ים'],
    ['bnei-brak', 'Bnei Brak', 'בני ברק'],
    ['elad', 'Elad', 'אלעד'],
    ['ganei-tikva', 'Ganei Tikva', 'גני תקווה'],
    ['givat-shmuel', 'Givat Shmuel', 'גבעת שמואל'],
    ['givatayim', 'Givatayim', 'גבעתיים'],
    ['holon', 'Holon', 'חולון'],
    ['kafr-qasim', 'Kafr Qasim', 'כפר קאסם'],
    ['kiryat-ono', 'Kiryat Ono', 'קריית אונו'],
    ['or-yehuda', 'Or Yehuda', 'אור יהודה'],
    ['petah-tikva', 'Petah Tikva', 'פתח תקווה'],
    ['ramat-gan', 'Ramat Gan', 'רמת גן'],
    ['rishon-lezion', 'Rishon LeZion', 'ראשון לציון'],
    ['rosh-haayin', 'Rosh HaAyin', 'ראש העין'],
    ['savyon', 'Savyon', 'סביון'],
    ['shoham', 'Shoham', 'שוהם'],
    ['tel-aviv', 'Tel Aviv', 'תל אביב'],
    ['yehud-monosson', 'Yehud-Monosson', 'יהוד-מונוסון'],
    ['elsewhere-centre', 'Elsewhere in the Centre', 'יישוב אחר במרכז'],
  ],
  shfela: [
    ['beer-yaakov', "Be'er Ya'akov", 'באר יעקב'],
    ['gan-yavne', 'Gan Yavne', 'גן יבנה'],
    ['gedera', 'Gedera', 'גדרה'],
    ['kiryat-ekron', 'Kiryat Ekron', 'קריית עקרון'],
    ['lod', 'Lod', 'לוד'],
    ['mazkeret-batya', 'Mazkeret Batya', 'מזכרת בתיה'],
    ['modiin-illit', "Modi'in Illit", 'מודיעין עילית'],
    ['modiin', "Modi'in", 'מודיעין'],
    ['ness-ziona', 'Ness Ziona', 'נס ציונה'],
    ['ramla', 'Ramla', 'רמלה'],
    ['rehovot', 'Rehovot', 'רחובות'],
    ['yavne', 'Yavne', 'יבנה'],
    ['elsewhere-shfela', 'Elsewhere in the Shfela', 'יישוב אחר בשפלה'],
  ],
  jerusalem: [
    ['abu-ghosh', 'Abu Ghosh', 'אבו גוש'],
    ['beit-shemesh', 'Beit Shemesh', 'בית שמש'],
    ['beitar-illit', 'Beitar Illit', 'ביתר עילית'],
    ['efrat', 'Efrat', 'אפרת'],
    ['givat-zeev', "Givat Ze'ev", 'גבעת זאב'],
    ['jerusalem', 'Jerusalem', 'ירושלים'],
    ['maale-adumim', "Ma'ale Adumim", 'מעלה אדומים'],
    ['mevaseret-zion', 'Mevaseret Zion', 'מבשרת ציון'],
    ['tzur-hadassah', 'Tzur Hadassah', 'צור הדסה'],
    ['elsewhere-jerusalem', 'Elsewhere in the Jerusalem area', 'יישוב אחר באזור ירושלים'],
  ],
  south: [
    ['arad', 'Arad', 'ערד'],
    ['ashdod', 'Ashdod', 'אשדוד'],
    ['ashkelon', 'Ashkelon', 'אשקלון'],
    ['beer-sheva', "Be'er Sheva", 'באר שבע'],
    ['dimona', 'Dimona', 'דימונה'],
    ['eilat', 'Eilat', 'אילת'],
    ['kiryat-gat', 'Kiryat Gat', 'קריית גת'],
    ['kiryat-malakhi', 'Kiryat Malakhi', 'קריית מלאכי'],
    ['lehavim', 'Lehavim', 'להבים'],
    ['meitar', 'Meitar', 'מיתר'],
    ['mitzpe-ramon', 'Mitzpe Ramon', 'מצפה רמון'],
    ['netivot', 'Netivot', 'נתיבות'],
    ['ofakim', 'Ofakim', 'אופקים'],
    ['omer', 'Omer', 'עומר'],
    ['rahat', 'Rahat', 'רהט'],
    ['sderot', 'Sderot', 'שדרות'],
    ['yeruham', 'Yeruham', 'ירוחם'],
    ['elsewhere-south', 'Elsewhere in the South', 'יישוב אחר בדרום'],
  ],
} satisfies Record<string, [id: string, en: string, he: string][]>;

type Region = keyof typeof BY_REGION;

interface City extends Record<Language, string> {
  id: string;
  region: Region;
}

export const CITIES: City[] = (Object.keys(BY_REGION) as Region[]).flatMap((region) =>
  BY_REGION[region].map(([id, en, he]) => ({ id, en, he, region })),
);

const byId = new Map(CITIES.map((city) => [city.id, city]));

export const isCity = (id: string): boolean => byId.has(id);

/** An id from a newer release is shown as it is. */
export const cityName = (id: string, language: Language): string => byId.get(id)?.[language] ?? id;

const isElsewhere = (city: City) => city.id.startsWith('elsewhere-');

/** Alphabetical in that language, with the "Elsewhere" entries last. */
export function citiesInOrder(language: Language): City[] {
  const collator = new Intl.Collator(language);
  const named = CITIES.filter((city) => !isElsewhere(city));
  named.sort((a, b) => collator.compare(a[language], b[language]));
  return [...named, ...CITIES.filter(isElsewhere)];
}
