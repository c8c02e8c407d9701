import { about } from './about';
import { account } from './account';
import { admin } from './admin';
import { alerts } from './alerts';
import { badges } from './badges';
import { common } from './common';
import { dashboard } from './dashboard';
import { history } from './history';
import { line } from './line';
import { map } from './map';
import { notices } from './notices';
import { onboarding } from './onboarding';
import { report } from './report';
import { saved } from './saved';
import { search } from './search';
import { settings } from './settings';
import { station } from './station';
import { transit } from './transit';
import { trip } from './trip';
import { usage } from './usage';

export const es = {
  about,
  account,
  admin,
  alerts,
  badges,
  common,
  dashboard,
  history,
  line,
  map,
  notices,
  onboarding,
  report,
  saved,
  search,
  settings,
  station,
  transit,
  trip,
  usage,
};
