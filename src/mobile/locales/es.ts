import accreditation from './accreditation/es.json';
import common from './common/es.json';
import event from './event/es.json';
import eventDetail from './eventDetail/es.json';
import eventForm from './eventForm/es.json';
import eventList from './eventList/es.json';
import exports from './exports/es.json';
import map from './map/es.json';
import notifications from './notifications/es.json';
import offlineMaps from './offlineMaps/es.json';
import review from './review/es.json';
import settings from './settings/es.json';
import signIn from './signIn/es.json';
import summary from './summary/es.json';
import sync from './sync/es.json';
import tabs from './tabs/es.json';
import team from './team/es.json';

export const es = {
  accreditation,
  common,
  event,
  eventDetail,
  eventForm,
  eventList,
  exports,
  map,
  notifications,
  offlineMaps,
  review,
  settings,
  signIn,
  summary,
  sync,
  tabs,
  team,
};
