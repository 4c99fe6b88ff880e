import { accounts } from './accounts';
import { assistant } from './assistant';
import { common } from './common';
import { errors } from './errors';
import { favourites } from './favourites';
import { home } from './home';
import { matches } from './matches';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { pools } from './pools';
import { predictions } from './predictions';
import { premium } from './premium';
import { reports } from './reports';
import { search } from './search';
import { settings } from './settings';
import { standings } from './standings';
import { teams } from './teams';

export const en = {
  accounts,
  assistant,
  common,
  errors,
  favourites,
  home,
  matches,
  moderation,
  notifications,
  pools,
  predictions,
  premium,
  reports,
  search,
  settings,
  standings,
  teams,
};
