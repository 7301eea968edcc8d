import type { Party } from '@/domain/chat/parties';
import type { Account } from '../seed/addUser';
import type { DemoContext } from './types';

type ChatStep =
  | { from: Party; text: string }
  /** An offer of `priceRatio` times the asking price, and the other party's answer, if any. */
  | { from: Party; priceRatio: number; note?: string; answer?: 'accept' | 'counter' | 'decline' };

export interface ChatScript {
  buyer: Account;
  seller: Account;
  lastMessageAgeHours: number;
  isUnread: boolean;
  steps: ChatStep[];
}

export function buildChatScripts({ buyer, seller, dealer, others }: DemoContext): ChatScript[] {
  const [boulevard = buyer, watchmaker = buyer, vintage = buyer, crown = buyer, south = buyer] =
    others;
  return [
    {
      buyer,
      seller: dealer,
      lastMessageAgeHours: 0.2,
      isUnread: true,
      steps: [
        { from: 'buyer', text: 'Hi, is it still available? Has the case ever been polished?' },
        {
          from: 'seller',
          text: 'Available, and never polished. You are welcome to see it at the shop in Haifa, Sunday to Thursday.',
        },
        {
          from: 'buyer',
          priceRatio: 0.9,
          note: 'I can come this week and pay by bank transfer.',
          answer: 'counter',
        },
        {
          from: 'seller',
          priceRatio: 0.96,
          note: 'This is my best price, and it includes a pressure test.',
        },
      ],
    },
    {
      buyer,
      seller,
      lastMessageAgeHours: 3,
      isUnread: true,
      steps: [
        { from: 'buyer', text: 'שלום, מתי היה הטיפול האחרון?' },
        { from: 'seller', text: 'עבר בדיקת דיוק ואטימות לפני חצי שנה. יש קבלה.' },
        { from: 'buyer', priceRatio: 0.95, answer: 'accept' },
        { from: 'seller', text: 'סגור. נוח לך ביום שלישי ב־17:00, אצל שען בהרצליה?' },
        { from: 'buyer', text: 'מצוין, נתראה שם.' },
      ],
    },
    {
      buyer,
      seller: vintage,
      lastMessageAgeHours: 26,
      isUnread: false,
      steps: [
        { from: 'buyer', text: 'Are the dial and hands original?' },
        { from: 'seller', text: 'Both are original. It runs about 3 seconds fast a day.' },
        { from: 'buyer', priceRatio: 0.93 },
      ],
    },
    {
      buyer,
      seller: boulevard,
      lastMessageAgeHours: 100,
      isUnread: false,
      steps: [
        { from: 'buyer', priceRatio: 0.8, answer: 'decline' },
        {
          from: 'seller',
          text: 'Thank you, but that is too far from the price. There is a little room if you want to try again.',
        },
      ],
    },
    {
      buyer: watchmaker,
      seller,
      lastMessageAgeHours: 1,
      isUnread: true,
      steps: [
        { from: 'buyer', text: 'יש שריטות על הזכוכית?' },
        { from: 'seller', text: 'הזכוכית נקייה. יש רק סימן קטן על הסוגר.' },
        { from: 'buyer', priceRatio: 0.92, note: 'אפשר להיפגש כבר מחר.' },
      ],
    },
    {
      buyer: south,
      seller,
      lastMessageAgeHours: 22,
      isUnread: false,
      steps: [
        { from: 'buyer', text: 'השעון עדיין זמין?' },
        { from: 'seller', text: 'כן, אפשר לראות אותו בהרצליה.' },
        {
          from: 'buyer',
          text: 'אני בחו״ל, אז שליח יאסוף אותו היום. כדי לקבל את הכסף צריך לשלוח לי את קוד האימות שיגיע אליך.',
        },
      ],
    },
    {
      buyer: crown,
      seller: dealer,
      lastMessageAgeHours: 2,
      isUnread: true,
      steps: [
        { from: 'buyer', text: 'אתם עושים trade-in? יש לי Tudor Black Bay 58 משנת 2022.' },
        { from: 'seller', text: 'בשמחה, אחרי בדיקה בחנות.' },
        { from: 'buyer', priceRatio: 0.94, note: 'בינתיים, הצעה בלי החלפה.' },
      ],
    },
    {
      buyer: vintage,
      seller: dealer,
      lastMessageAgeHours: 50,
      isUnread: false,
      steps: [
        { from: 'buyer', text: 'Can we meet at a watchmaker?' },
        {
          from: 'seller',
          text: 'Of course. Choose any watchmaker in Haifa and we will bring it there.',
        },
      ],
    },
  ];
}
