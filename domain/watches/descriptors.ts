const parse = (list: string): string[][] => list.split(/\s+/).map((group) => group.split(','));

/** Words that describe a variant of a line without naming another line. Each group is synonyms. */
export const VARIANT_WORDS = parse(`black,שחור,שחורה white,לבן,לבנה blue,כחול,כחולה
  green,ירוק,ירוקה red,אדום,אדומה grey,gray,אפור,אפורה silver,כסף,כסוף brown,חום,חומה
  yellow,צהוב orange,כתום pink,ורוד purple,סגול turquoise,טורקיז champagne,שמפניה salmon,סלמון
  chocolate,שוקולד olive,זית mint,מנטה slate rhodium ice rose,רוז everose gold,זהב
  steel,פלדה,נירוסטה stainless titanium,טיטניום platinum,פלטינה bronze,ברונזה ceramic,קרמי,קרמיקה
  dial,לוח mm,ממ automatic,אוטומטי,אוטומט date,תאריך no,ללא jubilee,ג׳ובילי
  small,קטן medium,בינוני large,גדול`);

/** Words that may name another line, and that buyers type in either language. */
export const FEATURE_WORDS = parse(`chronograph,כרונוגרף tourbillon,טורביון moon,ירח
  diver,divers,צלילה lady,ladies,נשים vintage,וינטג׳ skeleton,סקלטון quartz,קוורץ
  diamond,diamonds,יהלומים moonswatch,מונסווטש`);
