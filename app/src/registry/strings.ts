import account from '../i18n/en/account.json';
import auth from '../i18n/en/auth.json';
import common from '../i18n/en/common.json';
import wallet from '../i18n/en/wallet.json';

/** One file per area. A key is the area's name, a dot, and the name in its file. */
export const english = {
  account,
  auth,
  common,
  wallet,
};
