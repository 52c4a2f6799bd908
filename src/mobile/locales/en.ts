import accreditation from './accreditation/en.json';
import common from './common/en.json';
import event from './event/en.json';
import eventDetail from './eventDetail/en.json';
import eventForm from './eventForm/en.json';
import eventList from './eventList/en.json';
import exports from './exports/en.json';
import map from './map/en.json';
import notifications from './notifications/en.json';
import offlineMaps from './offlineMaps/en.json';
import review from './review/en.json';
import settings from './settings/en.json';
import signIn from './signIn/en.json';
import summary from './summary/en.json';
import sync from './sync/en.json';
import tabs from './tabs/en.json';
import team from './team/en.json';

export const en = {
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
