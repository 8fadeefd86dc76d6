import account from '../i18n/en/account.json';
import alerts from '../i18n/en/alerts.json';
import auth from '../i18n/en/auth.json';
import common from '../i18n/en/common.json';
import deletion from '../i18n/en/deletion.json';
import emailCode from '../i18n/en/emailCode.json';
import garage from '../i18n/en/garage.json';
import help from '../i18n/en/help.json';
import history from '../i18n/en/history.json';
import intervals from '../i18n/en/intervals.json';
import mileage from '../i18n/en/mileage.json';
import pay from '../i18n/en/pay.json';
import place from '../i18n/en/place.json';
import plan from '../i18n/en/plan.json';
import receipt from '../i18n/en/receipt.json';
import scan from '../i18n/en/scan.json';
import services from '../i18n/en/services.json';
import shop from '../i18n/en/shop.json';
import wallet from '../i18n/en/wallet.json';
import weather from '../i18n/en/weather.json';

/** One file per area. A key is the area's name, a dot, and the name in its file. */
export const english = {
  account,
  alerts,
  auth,
  common,
  deletion,
  emailCode,
  garage,
  help,
  history,
  intervals,
  mileage,
  pay,
  plan,
  place,
  receipt,
  scan,
  services,
  shop,
  wallet,
  weather,
};
