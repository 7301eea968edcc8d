import type { Hebrew } from '../types';

export const alerts: Hebrew<'alerts'> = {
  emptyTitle: 'עדיין אין התראות',
  emptyBody: 'אחרי שמירת שעון או חיפוש, ירידות מחיר והתאמות חדשות יופיעו כאן.',
  unread: 'חדש',
  retention: 'ההתראות נשמרות {{days}} יום.',
  pushOff: 'ההתראות למכשיר כבויות, ולכן העדכונים מופיעים רק כאן.',
  pushUnavailable: 'הגרסה הזו של מחוג לא שולחת התראות למכשיר. העדכונים מופיעים רק כאן.',
  enablePush: 'הפעלת התראות',
  unknownWatch: 'השעון',
  priceDrop: { title: 'ירידת מחיר', body: 'המחיר של {{watch}} ירד: {{change}}' },
  searchMatches: {
    title: 'חדש בחיפוש "{{search}}"',
    titleWithoutName: 'חדש בחיפוש שמור',
    single: 'המודעה של {{watch}} מתאימה לחיפוש שלך.',
    batch: 'נמצאו {{count}} שעונים שמתאימים לחיפוש שלך.',
  },
  offer: {
    made: 'הצעה חדשה',
    countered: 'הצעה נגדית',
    accepted: 'ההצעה אושרה',
    declined: 'ההצעה נדחתה',
    cancelled: 'העסקה בוטלה',
    body: 'סכום של {{amount}} עבור {{watch}}',
  },
  listingReviewed: {
    approved: { title: 'המודעה אושרה', body: 'המודעה של {{watch}} עברה את בדיקת הבטיחות.' },
    rejected: {
      title: 'המודעה נדחתה',
      body: 'המודעה של {{watch}} לא עברה את בדיקת הבטיחות. אפשר לראות מה צריך לתקן.',
    },
    held: {
      title: 'המודעה בבדיקה',
      body: 'המודעה של {{watch}} הועברה לצוות הבקרה ותיבדק בתוך 24 שעות.',
    },
  },
  listingRemoved: { title: 'המודעה הוסרה', body: 'צוות הבקרה הסיר את המודעה של {{watch}}.' },
  listingRestored: { title: 'המודעה הוחזרה', body: 'צוות הבקרה החזיר את המודעה של {{watch}}.' },
  saleReviewed: {
    held: {
      title: 'מחיר המכירה בבדיקה',
      body: 'מחיר המכירה של {{watch}} רחוק מהמקובל, ולכן ייבדק לפני שייכלל במדד המחירים.',
    },
    counted: { title: 'המכירה נכללה במדד', body: 'המכירה של {{watch}} נכללת עכשיו במדד המחירים.' },
    voided: { title: 'המכירה לא נכללה במדד', body: 'המכירה של {{watch}} הוצאה ממדד המחירים.' },
  },
  withReason: '{{body}} הסיבה: {{reason}}',
  reportReviewed: {
    title: 'הדיווח שלך נבדק',
    dismissed: 'בדקנו ולא מצאנו הפרה של הכללים. תודה על הדיווח.',
    actioned: 'בדקנו וטיפלנו בעניין. תודה על הדיווח.',
  },
  reportDue: { title: 'דיווח ממתין לטיפול', body: 'חלון הטיפול של 24 שעות עומד להסתיים.' },
  accountRestored: {
    title: 'החשבון שוב פעיל',
    body: 'ההשעיה בוטלה. אפשר שוב לפרסם, להתכתב ולשלוח הצעות.',
  },
  errors: { pushDenied: 'צריך קודם לאשר התראות ממחוג בהגדרות המכשיר.' },
};
