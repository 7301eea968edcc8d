import { account } from './account';
import { alerts } from './alerts';
import { blocks } from './blocks';
import { chat } from './chat';
import { common } from './common';
import { dealer } from './dealer';
import { detail } from './detail';
import { home } from './home';
import { listings } from './listings';
import { moderation } from './moderation';
import { offers } from './offers';
import { pricing } from './pricing';
import { privacy } from './privacy';
import { promotion } from './promotion';
import { sales } from './sales';
import { saved } from './saved';
import { search } from './search';
import { sell } from './sell';
import { sellers } from './sellers';
import { settings } from './settings';
import { sharing } from './sharing';

export const he = {
  account,
  alerts,
  blocks,
  chat,
  common,
  dealer,
  detail,
  home,
  listings,
  moderation,
  offers,
  pricing,
  privacy,
  promotion,
  sales,
  saved,
  search,
  sell,
  sellers,
  settings,
  sharing,
};
