import club from './club';
import common from './common';
import data from './data';
import devices from './devices';
import health from './health';
import history from './history';
import kickTest from './kickTest';
import measuring from './measuring';
import pdf from './pdf';
import premium from './premium';
import profile from './profile';
import protocol from './protocol';
import readiness from './readiness';
import report from './report';
import run from './run';
import settings from './settings';
import watchFiles from './watchFiles';
import videoTest from './videoTest';
import workout from './workout';

export default {
  common,
  profile,
  premium,
  history,
  club,
  settings,
  protocol,
  kickTest,
  measuring,
  videoTest,
  workout,
  run,
  watchFiles,
  report,
  pdf,
  readiness,
  data,
  devices,
  health,
};
