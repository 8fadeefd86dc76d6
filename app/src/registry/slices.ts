import {connection} from '../redux/connection';
import {persisted} from '../redux/persisted';
import {session} from '../redux/session';
import {till} from '../redux/till';
import {topUpAttempt} from '../redux/topUpAttempt';

/** A slice's file must not import the store, which is built from this list. */
export const slices = {
  connection: connection.reducer,
  session: persisted(session),
  till: persisted(till),
  topUpAttempt: persisted(topUpAttempt),
};
