/**
 * One paragraph per maker: its own row, then a row for each model line.
 * A row is `English name|Hebrew name|other spellings and abbreviations`.
 */
export const MAKERS = `Rolex|רולקס|רולכס,rlx
Submariner|סאבמרינר|sub,subby,סאב,סבמרינר,סובמרינר,צוללן
Datejust|דייטג׳אסט|dj,דייטג׳סט
GMT-Master II|ג׳י אם טי מאסטר 2|gmt 2,gmt מאסטר 2
Daytona|דייטונה|cosmograph daytona,cosmograph,קוסמוגרף דייטונה
Day-Date|דיי דייט|dd,president,presidential,פרזידנט
Oyster Perpetual|אויסטר פרפטואל|op,אויסטר פרפצ׳ואל
Explorer|אקספלורר|explorer 1,explorer one
Explorer II|אקספלורר 2
GMT-Master|ג׳י אם טי מאסטר|gmt מאסטר
Sea-Dweller|סי דוולר|sd
Deepsea|דיפסי|sea dweller deepsea,dssd
Sky-Dweller|סקיי דוולר
Yacht-Master|יאכט מאסטר|ym,יאט מאסטר,יוט מאסטר
Yacht-Master II|יאכט מאסטר 2|ym 2
Air-King|אייר קינג|ak
Milgauss|מילגאוס
Lady-Datejust|ליידי דייטג׳אסט
Datejust II|דייטג׳אסט 2
Land-Dweller|לנד דוולר
Oysterdate|אויסטרדייט
Oysterquartz|אויסטרקוורץ
Cellini|צ׳ליני|סליני
1908

Omega|אומגה|אומיגה
Speedmaster|ספידמאסטר|speedy,ספידי,ספידמסטר
Speedmaster Professional|ספידמאסטר פרופשיונל|speedmaster moonwatch,speedmaster professional moonwatch,speedmaster moonwatch professional,moonwatch,מונווטש
Speedmaster Reduced|ספידמאסטר רדיוסד
Seamaster|סימאסטר|סימסטר
Seamaster Diver 300M|סימאסטר דייבר 300|smp,diver 300m,seamaster 300m,seamaster diver,seamaster professional,smp 300
Seamaster Aqua Terra|סימאסטר אקווה טרה|at,aqua terra,אקווה טרה
Seamaster Planet Ocean|סימאסטר פלנט אושן|po,planet ocean,פלנט אושן
Seamaster 300|סימאסטר 300
Constellation|קונסטליישן|connie,קונסטלציה
De Ville|דה ויל
Globemaster|גלובמאסטר
Railmaster|ריילמאסטר
Genève|ז׳נב

Patek Philippe|פטק פיליפ|pp,patek,פטק,פאטק פיליפ
Nautilus|נאוטילוס|נוטילוס
Aquanaut|אקוונאוט|אקוואנוט
Calatrava|קלטרבה|קלטראווה
Complications|קומפליקיישנס
Grand Complications|גרנד קומפליקיישנס
Annual Calendar|אנואל קלנדר
World Time|וורלד טיים
Golden Ellipse|גולדן אליפס
Gondolo|גונדולו
Twenty~4|טוונטי פור|twenty four
Cubitus|קוביטוס

Audemars Piguet|אודמר פיגה|ap,audemars,אודמרס פיגה,אודמאר פיגט,איי פי
Royal Oak|רויאל אוק|ro
Royal Oak Offshore|רויאל אוק אופשור|roo,offshore
Royal Oak Chronograph|רויאל אוק כרונוגרף|roc
Royal Oak Concept|רויאל אוק קונספט
Code 11.59|קוד 11.59
Millenary|מילנרי
Jules Audemars|ז׳ול אודמר

Cartier|קרטייה|קרטיה,קארטייה,קרטייר,de cartier,דה קרטייה
Santos|סנטוס|santos de cartier
Santos-Dumont|סנטוס דומון
Tank|טנק
Tank Must|טנק מאסט
Tank Française|טנק פרנסז
Tank Américaine|טנק אמריקן
Tank Louis|טנק לואי
Ballon Bleu|בלון בלו|ballon blue
Panthère|פנתר|panther
Pasha|פאשה
Calibre|קליבר|calibre de cartier
Roadster|רודסטר
Ronde|רונד
Drive|דרייב
Baignoire|בנואר

Tudor|טודור|טיודור
Black Bay|בלאק ביי|bb
Black Bay 58|בלאק ביי 58|bb58,black bay fifty eight
Black Bay 54|בלאק ביי 54|bb54
Black Bay GMT|בלאק ביי ג׳י אם טי|bb gmt
Black Bay Chrono|בלאק ביי כרונו|black bay chronograph
Black Bay Pro|בלאק ביי פרו|bb pro
Pelagos|פלאגוס
Ranger|ריינג׳ר
Royal|רויאל
Prince|פרינס
Glamour|גלאמור
Submariner|סאבמרינר
1926

Breitling|ברייטלינג|בריטלינג
Navitimer|נביטיימר|navi,נאוויטיימר
Superocean|סופראושן
Superocean Heritage|סופראושן הריטג׳|soh
Chronomat|כרונומט
Avenger|אוונג׳ר
Premier|פרמייר
Top Time|טופ טיים
Endurance Pro|אנדורנס פרו
Aerospace|אירוספייס
Colt|קולט

TAG Heuer|טאג הויר|tag,heuer,tag hoyer,תג הויר,טאג הוייר,טאג האוור
Carrera|קררה|קאררה
Monaco|מונקו
Aquaracer|אקווהרייסר
Formula 1|פורמולה 1|f1,formula one
Autavia|אוטביה
Link|לינק
Monza|מונזה
Connected|קונקטד

IWC|איי דבליו סי|iwc schaffhausen,international watch company,שפהאוזן,איי וו סי
Portugieser|פורטוגיזר|portuguese,פורטוגזי
Portofino|פורטופינו
Pilot|פיילוט|pilots watch,טייסים
Big Pilot|ביג פיילוט|bp
Pilot Chronograph|פיילוט כרונוגרף
Pilot Mark XVIII|פיילוט מארק 18|mark xviii
Pilot Mark XX|פיילוט מארק 20|mark xx
Ingenieur|אינג׳ניור
Aquatimer|אקווהטיימר
Da Vinci|דה וינצ׳י

Panerai|פנריי|officine panerai,pam,פנראי,פאנריי
Luminor|לומינור
Luminor Marina|לומינור מרינה
Luminor Due|לומינור דואה
Luminor Base|לומינור בייס
Luminor 1950|לומינור 1950
Luminor GMT|לומינור ג׳י אם טי
Luminor Chrono|לומינור כרונו
Submersible|סאבמרסיבל|luminor submersible
Radiomir|רדיומיר
Radiomir 1940|רדיומיר 1940
Mare Nostrum|מארה נוסטרום

Jaeger-LeCoultre|יגר לה קולטר|jlc,jaeger,ז׳ז׳ה לקולטר,ג׳גר לה קולטרה,ייגר לקולטר,ז׳אגר,ג׳יי אל סי
Reverso|רברסו|ריברסו,רוורסו
Reverso Duoface|רברסו דואופייס
Reverso Duetto|רברסו דואטו
Master Control|מאסטר קונטרול
Master Ultra Thin|מאסטר אולטרה ת׳ין|mut
Master Calendar|מאסטר קלנדר
Master Geographic|מאסטר ג׳יאוגרפיק
Master Compressor|מאסטר קומפרסור
Polaris|פולאריס
Rendez-Vous|רנדה וו
Memovox|ממווקס
Duomètre|דואומטר
Geophysic|ג׳יאופיזיק
AMVOX|אמווקס
Atmos|אטמוס

Vacheron Constantin|ושרון קונסטנטין|vc,vacheron,ואשרון קונסטנטין,ושרון
Overseas|אוברסיז|אוברסיס
Patrimony|פטרימוני
Traditionnelle|טרדיסיונל
Historiques|היסטוריק
Fiftysix|פיפטי סיקס|56
Malte|מלטה
Harmony|הרמוני
Royal Eagle|רויאל איגל
Métiers d'Art|מטייה ד׳אר

A. Lange & Söhne|לנגה אונד זונה|als,lange,lange sohne,a lange und soehne,a lange and sohne,לנגה,א. לאנגה וזונה
Lange 1|לנגה 1|lange one
Grand Lange 1|גרנד לנגה 1
Saxonia|סקסוניה
1815
Datograph|דטוגרף
Zeitwerk|צייטוורק
Odysseus|אודיסאוס
Richard Lange|ריכרד לנגה
Langematik|לנגמטיק
Cabaret|קברט

Hublot|הובלו|הובלוט,אובלו
Big Bang|ביג בנג
Classic Fusion|קלאסיק פיוז׳ן
Spirit of Big Bang|ספיריט אוף ביג בנג
Square Bang|סקוור בנג
King Power|קינג פאוור

Zenith|זניט|זנית
El Primero|אל פרימרו|ep
Chronomaster|כרונומאסטר|el primero chronomaster
Chronomaster Sport|כרונומאסטר ספורט
Defy|דיפיי
Defy Skyline|דיפיי סקייליין
Elite|אליט
Pilot|פיילוט
Captain|קפטן
Port Royal|פורט רויאל

Richard Mille|ריצ׳רד מיל|rm,רישאר מיל,ריצ׳רד מילה
RM 005
RM 010
RM 011|RM 011|rm 11
RM 016
RM 030
RM 035|RM 035|rm 35
RM 055|RM 055|rm 55
RM 07
RM 67

Grand Seiko|גרנד סייקו|gs
Heritage|הריטג׳
Elegance|אלגנס
Sport|ספורט
Evolution 9|אבולושן 9

Seiko|סייקו|סיקו
Prospex|פרוספקס
Presage|פרסאז׳
Astron|אסטרון
King Seiko|קינג סייקו
5 Sports|5 ספורטס

Longines|לונג׳ין|לונז׳ין,לונג׳ינס
HydroConquest|הידרוקונקווסט
Conquest|קונקווסט
Master Collection|מאסטר קולקשן
Spirit|ספיריט
Legend Diver|לג׳נד דייבר|lld
DolceVita|דולצ׳ה ויטה
La Grande Classique|לה גרנד קלאסיק

Oris|אוריס
Aquis|אקוויס
Divers Sixty-Five|דייברס סיקסטי פייב|divers 65
Big Crown|ביג קראון
Big Crown Pointer Date|ביג קראון פוינטר דייט|bcpd
Big Crown ProPilot|ביג קראון פרופיילוט|propilot
Artelier|ארטלייה
Artix|ארטיקס
Chronoris|כרונוריס

Blancpain|בלנפיין|בלאנפן,בלנקפיין
Fifty Fathoms|פיפטי פאת׳ומס|ff,50 fathoms
Fifty Fathoms Bathyscaphe|פיפטי פאת׳ומס בתיסקף|bathyscaphe
Villeret|וילרה
Léman|לימן

Breguet|ברגה|בריגה,ברגט
Classique|קלאסיק
Marine|מרין
Tradition|טרדישן
Type XX|טייפ 20
Reine de Naples|ריין דה נאפל

Bulgari|בולגרי|bvlgari
Octo|אוקטו
Octo Finissimo|אוקטו פיניסימו
Serpenti|סרפנטי
Diagono|דיאגונו
Aluminium|אלומיניום

Chopard|שופארד|שופאר
Happy Sport|הפי ספורט
Mille Miglia|מילה מיליה
Alpine Eagle|אלפיין איגל
L.U.C|אל יו סי
Imperiale|אימפריאל

Girard-Perregaux|ז׳יראר פרגו|gp,ג׳ירארד פרגו
Laureato|לאוראטו
1966
Vintage 1945|וינטג׳ 1945

Ulysse Nardin|יוליס נרדין|un,אוליס נרדן
Marine|מרין
Diver|דייבר
Freak|פריק

Piaget|פיאז׳ה|פיאג׳ה
Polo|פולו
Altiplano|אלטיפלנו
Possession|פוזשן

F.P. Journe|אף פי ז׳ורן|fpj,journe
Chronomètre Bleu|כרונומטר בלו|cb
Chronomètre Souverain|כרונומטר סוברן
Octa|אוקטה
Élégante|אלגנט

Franck Muller|פרנק מולר|fm,פרנק מילר
Vanguard|ואנגארד
Cintrée Curvex|סינטרה קורבקס
Long Island|לונג איילנד
Casablanca|קזבלנקה

Glashütte Original|גלאסהוטה אוריג׳ינל|go,glashuette original
Senator|סנטור
PanoMaticLunar|פנומטיק לונר
SeaQ|סי קיו
Sixties|סיקסטיז

NOMOS|נומוס|nomos glashütte
Tangente|טנגנטה
Club|קלאב
Orion|אוריון
Metro|מטרו
Ludwig|לודוויג
Ahoi|אהוי

H. Moser & Cie|מוזר|moser,h moser
Streamliner|סטרימליינר
Endeavour|אנדוור
Pioneer|פיוניר

Bell & Ross|בל אנד רוס|b&r,bell and ross,בל ורוס
BR 01
BR 03
BR 05

Baume & Mercier|בום אנד מרסייה|baume et mercier,baume and mercier,באום ומרסייה
Riviera|ריביירה
Clifton|קליפטון
Classima|קלאסימה

Montblanc|מונבלאן|מון בלאן,מונט בלאנק
1858
Star Legacy|סטאר לגאסי
TimeWalker|טיימווקר
Sport|ספורט

Chanel|שאנל
J12
Première|פרמייר
Boy-Friend|בויפרנד

Hermès|הרמס|ארמס
Arceau|ארסו
Cape Cod|קייפ קוד
H08

Parmigiani Fleurier|פרמיג׳יאני פלרייה|parmigiani
Tonda|טונדה
Kalpa|קלפה

Roger Dubuis|רוז׳ה דובואי|רוג׳ר דובואיס
Excalibur|אקסקליבר

Jacob & Co.|ג׳ייקוב אנד קו|jacob and co
Astronomia|אסטרונומיה
Epic X|אפיק אקס

Sinn|זין|סין
103
104
356
556
903
U1
U2
U50
EZM 3

Hamilton|המילטון
Khaki Field|חאקי פילד
Khaki Aviation|חאקי אוויאיישן
Khaki Navy|חאקי נייבי
Jazzmaster|ג׳אזמאסטר
Ventura|ונטורה

Tissot|טיסו|טיסוט
PRX|פי אר אקס
Seastar|סיסטאר
Le Locle|לה לוק
Gentleman|ג׳נטלמן

Rado|ראדו
Captain Cook|קפטן קוק
True|טרו
DiaStar|דיאסטאר

Frederique Constant|פרדריק קונסטנט|fc
Highlife|היילייף
Classics|קלאסיקס
Slimline|סלימליין

Maurice Lacroix|מוריס לקרואה|ml
Aikon|אייקון
Pontos|פונטוס

Raymond Weil|ריימונד וייל|rw
Freelancer|פרילנסר
Millesime|מילזים

Ebel|אבל
Wave|וייב
Sport Classic|ספורט קלאסיק
1911`;
