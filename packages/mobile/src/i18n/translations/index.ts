// Every area's texts. Each area is one i18next namespace.

import { announcements } from './announcements';
import { auth } from './auth';
import { board } from './board';
import { common } from './common';
import { finance } from './finance';
import { incidents } from './incidents';
import { lines } from './lines';
import { map } from './map';
import { profile } from './profile';
import { security } from './security';
import { trips } from './trips';

export const translations = {
  announcements,
  auth,
  board,
  common,
  finance,
  incidents,
  lines,
  map,
  profile,
  security,
  trips,
};
