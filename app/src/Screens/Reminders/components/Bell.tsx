import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../../../Components/IconButton';
import {useInbox} from '../useInbox';

export default function Bell(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {title, unreadKeys} = useInbox();
  const count = unreadKeys.length;
  return (
    <IconButton
      icon="notifications-outline"
      dot={count > 0}
      label={count > 0 ? t('alerts.bell_unread', {title, count}) : title}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
