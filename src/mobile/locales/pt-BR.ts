import accreditation from './accreditation/pt-BR.json';
import common from './common/pt-BR.json';
import event from './event/pt-BR.json';
import eventDetail from './eventDetail/pt-BR.json';
import eventForm from './eventForm/pt-BR.json';
import eventList from './eventList/pt-BR.json';
import exports from './exports/pt-BR.json';
import map from './map/pt-BR.json';
import notifications from './notifications/pt-BR.json';
import offlineMaps from './offlineMaps/pt-BR.json';
import review from './review/pt-BR.json';
import settings from './settings/pt-BR.json';
import signIn from './signIn/pt-BR.json';
import summary from './summary/pt-BR.json';
import sync from './sync/pt-BR.json';
import tabs from './tabs/pt-BR.json';
import team from './team/pt-BR.json';

export const ptBR = {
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
