import type { Hebrew } from '../types';

export const sellers: Hebrew<'sellers'> = {
  title: 'פרופיל',
  ownTitle: 'הפרופיל שלך',
  emailConfirmed: 'האימייל אושר',
  activeCount: 'למכירה',
  saleCount: 'נמכרו',
  watches: 'שעונים למכירה',
  editProfile: 'עריכת הפרופיל',
  emptyTitle: 'אין כרגע שעונים למכירה',
  emptyBody: 'מודעות חדשות מהחשבון הזה יופיעו כאן.',
  ownEmptyBody: 'המודעות הפעילות שלך יוצגו כאן לקונים.',
  unavailableTitle: 'הפרופיל לא זמין',
  unavailableBody: 'החשבון הזה כבר לא פעיל במחוג.',
};
