/** Part of the initial bundle, because it is shown when a language's messages fail to load. */
export const STARTUP_ERROR_MESSAGES = {
  en: {
    title: "Mahog didn't load",
    body: 'Check your connection and try again.',
    retry: 'Retry',
  },
  he: {
    title: 'הטעינה של מחוג לא הצליחה',
    body: 'כדאי לבדוק את החיבור ולנסות שוב.',
    retry: 'ניסיון נוסף',
  },
};
