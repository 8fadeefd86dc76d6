import {changeProfile, type ProfileChange} from '@vms/core/api/accounts';
import {profileChanged} from '../redux/session';
import {store} from '../redux/store';
import {callApi} from './http';

/** Saves on the server, then updates what `useUser` gives. */
export async function saveProfile(change: ProfileChange): Promise<void> {
  store.dispatch(profileChanged(await callApi(changeProfile, {body: change})));
}
