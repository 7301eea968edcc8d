import type { Hebrew } from '../types';

export const home: Hebrew<'home'> = {
  eyebrow: 'שוק השעונים של ישראל',
  headline: 'שעוני יוקרה, וכמה הם באמת שווים',
  promoted: { eyebrow: 'מודעות מקודמות', title: 'בחלון הראווה' },
  newest: { eyebrow: 'פורסמו לאחרונה', title: 'חדשים במחוג' },
  emptyTitle: 'עדיין אין שעונים למכירה',
  emptyBody: 'השעון שלך יכול להיות הראשון. זה לוקח בערך דקה.',
  listAWatch: 'פרסום שעון',
  brands: {
    Rolex: 'רולקס',
    Omega: 'אומגה',
    Cartier: 'קרטייה',
    Tudor: 'טודור',
    'Patek Philippe': 'פטק פיליפ',
    Breitling: 'ברייטלינג',
  },
};
