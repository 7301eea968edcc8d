import type { Hebrew } from '../types';

export const blocks: Hebrew<'blocks'> = {
  title: 'חשבונות חסומים',
  block: 'חסימה',
  blockUser: 'חסימת החשבון',
  unblock: 'ביטול החסימה',
  unblockNamed: 'ביטול החסימה של {{name}}',
  confirmTitle: 'לחסום את {{name}}?',
  confirmBody:
    'לא יהיה אפשר לשלוח הודעות ביניכם, הצעות פתוחות יבוטלו, והמודעות של החשבון לא יוצגו לך. אפשר לבטל את החסימה בהגדרות.',
  blocked: 'חסמת את {{name}}',
  unblocked: 'החסימה של {{name}} בוטלה',
  explanation: 'המודעות שלהם לא מוצגות לך, ואי אפשר לשלוח הודעות או הצעות ביניכם.',
  emptyTitle: 'אין חשבונות חסומים',
  emptyBody: 'אפשר לחסום חשבון מתוך מודעה או מתוך שיחה.',
  errors: { limit: 'אפשר לחסום עד {{max}} חשבונות. קודם צריך לבטל חסימה אחרת.' },
};
