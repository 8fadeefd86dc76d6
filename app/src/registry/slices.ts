import {alerts} from '../redux/alerts';
import {assists} from '../redux/assists';
import {connection} from '../redux/connection';
import {deletionAttempt, farewell} from '../redux/deletion';
import {garage, garageActivity} from '../redux/garage';
import {persisted} from '../redux/persisted';
import {savedWeather} from '../redux/savedWeather';
import {session} from '../redux/session';
import {till} from '../redux/till';
import {topUpAttempt} from '../redux/topUpAttempt';
import {replicaStorage} from '../service/garage/replicaStorage';
import {bulkStorage} from '../service/storage';

/** A slice's file must not import the store, which is built from this list. */
export const slices = {
  alerts: persisted(alerts, {omit: ['permission']}),
  assists: persisted(assists),
  connection: connection.reducer,
  deletionAttempt: persisted(deletionAttempt, {omit: ['isSending']}),
  farewell: farewell.reducer,
  garage: persisted(garage, {storage: replicaStorage(bulkStorage)}),
  garageActivity: garageActivity.reducer,
  savedWeather: persisted(savedWeather),
  session: persisted(session),
  till: persisted(till),
  topUpAttempt: persisted(topUpAttempt),
};
