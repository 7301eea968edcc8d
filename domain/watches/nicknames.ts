/** One paragraph per maker. A row is `spellings|how its references start`, and `$` ends one. */
const ROWS = `Rolex
Pepsi,פפסי|126710BLRO,126719BLRO,116719BLRO,16710BLRO,16700BLRO,16750BLRO,1675BLRO,16710$,16700$,16750$,1675$
Batman,באטמן|116710BLNR,126710BLNR
Batgirl,באטגירל|126710BLNR
Sprite,ספרייט,Lefty,Destro|126720VTNR,126729VTNR
Root Beer,רוט ביר|126711CHNR,126715CHNR,16753,16713
Coke,קוק,קולה,קוקה קולה|16710$,16760
Bruce Wayne,ברוס ויין|126710GRNR
Guinness,גינס|126713GRNR,126718GRNR
Fat Lady,פאט ליידי|16760
Hulk,האלק,הענק הירוק|116610LV
Kermit,קרמיט|16610LV,126610LV
Starbucks,סטארבקס,Cermit|126610LV
Smurf,דרדס,סמורף|116619
Cookie Monster,עוגיפלצת,קוקי מונסטר|126619
Bluesy,בלוזי|16613,116613LB,126613LB
SubC|114060,11661,124060,12661
No Date,ללא תאריך,נו דייט|124060,114060,14060,5513,5512
Panda,פנדה|116500,126500
John Mayer,ג׳ון מאייר|116508,126508
Paul Newman,פול ניומן|6239,6241,6262,6264
Platona,פלטונה|116506,126506
Rainbow,ריינבו|116595,116598RBOW,116599RBOW
Le Mans,לה מאן|126529,126528,126525
James Cameron,ג׳יימס קמרון|116660,126660,136660
Polar,פולאר|16570,216570,226570
Freccione,Steve McQueen,סטיב מקווין|1655$
Wimbledon,וימבלדון|
Tiffany,טיפאני|

Omega
Moonwatch,Speedy Pro,מונווטש,מון ווטש,מונוואץ׳,שעון הירח|3103042,3103242,3106042,3106342,3113042,3113342,357050,357350,359050,145022,145012,105012
Snoopy,סנופי|31032425002001,31132423004003,357851
Ed White,אד וייט|31130403001001,105003
Dark Side of the Moon,DSOTM,דארק סייד|3119244,3109244
FOIS|31132403001001,31030405006001
SMP,SMP300|21030,21032,21020,21022,21090,21092,21230,253180,225450,222080
James Bond,ג׳יימס בונד,007|21090422001001,21092422001001,253180,254180,222080
No Time to Die,NTTD|21090422001001,21092422001001
Ploprof,פלופרוף|2243055,2243255,2279055

Audemars Piguet
Jumbo,ג׳מבו|15202,16202,5402,14802
Panda,פנדה|26331STOO1220ST03,26170STOO1000ST01
Safari,ספארי|26470STOOA801,26170STOOD091
The Beast,ביסט|25721,26237,26238

Patek Philippe
Jumbo,ג׳מבו|3700,5711,5811,5168
Tiffany,טיפאני|57111A018

Tudor
Pepsi,פפסי|79830RB
Coke,קוק,קולה|7939G1A0NRU
Panda,פנדה|79360N
BB58|79030,79010,79012,79018
Harrods,הרודס|79230G

TAG Heuer
Steve McQueen,סטיב מקווין|CAW211P,1133
Glassbox,גלאסבוקס|CBS22

IWC
Le Petit Prince,הנסיך הקטן,LPP|IW327004,IW327010,IW377714,IW377717,IW501002

Zenith
Panda,פנדה|033100360069,033200360069

Grand Seiko
Snowflake,סנופלייק,פתית שלג|SBGA211,SBGA011
White Birch,וייט בירץ׳,Shirakaba|SLGH005,SLGA009
Shunbun,שונבון|SBGA413

Seiko
Alpinist,אלפיניסט|SARB017,SPB121,SPB117
Turtle,טרטל,צב|SRP77,SRPE93
Willard,וילארד|SPB151,SPB153,6105`;

export interface Nickname {
  brand: string;
  names: string[];
  /** Empty for a dial that no reference tells apart: then only the seller's own words name it. */
  references: string[];
}

export const NICKNAMES: readonly Nickname[] = ROWS.split('\n\n').flatMap((paragraph) => {
  const [brand = '', ...rows] = paragraph.split('\n');
  return rows.map((row) => {
    const [names = '', references] = row.split('|');
    return { brand, names: names.split(','), references: references ? references.split(',') : [] };
  });
});
