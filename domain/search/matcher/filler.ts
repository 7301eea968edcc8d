import { words } from '../../watches/words';

/** Words that a query may hold without a watch having to match them. */
export const FILLER = new Set(
  words(`ref reference model number watch watches wristwatch the and by for sale mm
    רפרנס רפ דגם מודל מספר מק״ט שעון השעון שעוני שעונים יד של למכירה מ״מ אנד ה ו`),
);
