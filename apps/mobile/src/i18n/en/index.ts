import { account } from './account';
import { common } from './common';
import { gpx } from './gpx';
import { journal } from './journal';
import { rentals } from './rentals';
import { rentalShops } from './rentalShops';
import { replay } from './replay';
import { resorts } from './resorts';
import { session } from './session';
import { settings } from './settings';
import { social } from './social';
import { track } from './track';
import { trophy } from './trophy';
import { watch } from './watch';

export const en = {
  account,
  common,
  gpx,
  journal,
  rentals,
  rentalShops,
  replay,
  resorts,
  session,
  settings,
  social,
  track,
  trophy,
  watch,
};

export type Translations = typeof en;
