import { common } from './common';
import { home } from './home';
import { saved } from './saved';
import { search } from './search';

/** The areas that the initial bundle uses. */
export const initialMessages = { common, home, saved, search };
