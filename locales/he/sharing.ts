import type { Hebrew } from '../types';

export const sharing: Hebrew<'sharing'> = {
  share: 'שיתוף',
  copied: 'הקישור הועתק',
  sellerHeadline: '{{name}} במחוג',
  page: {
    openApp: 'פתיחה באפליקציית מחוג',
    openWeb: 'המשך בדפדפן',
    sellerDescription: 'שעונים למכירה',
    unavailableBody: 'העמוד הזה הוסר. במחוג מחכים שעונים נוספים.',
  },
  errors: { copyFailed: 'העתקת הקישור לא הצליחה. יש לאפשר גישה ללוח ההעתקה ולנסות שוב.' },
};
