import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../Components/Notice';
import {useAppSelector} from '../../../redux/hooks';
import {askForAlerts} from '../../../service/alerts';
import {push} from '../../../service/push/push';

/** Offers to turn notifications on, or explains why none arrive. It draws nothing once they are allowed. */
export default function AlertPermission(): ReactElement | null {
  const {t} = useTranslation();
  const permission = useAppSelector(state => state.alerts.permission);
  const {openSettings} = push;

  if (permission === 'unasked') {
    return (
      <Notice
        icon="notifications-outline"
        title={t('alerts.unasked')}
        text={t('alerts.unasked_text')}
        action={{label: t('alerts.allow'), onPress: askForAlerts}}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={t('alerts.denied')}
      text={t(openSettings ? 'alerts.denied_text' : 'alerts.denied_in_browser')}
      action={
        openSettings && {
          label: t('alerts.open_settings'),
          onPress: openSettings,
        }
      }
    />
  );
}
