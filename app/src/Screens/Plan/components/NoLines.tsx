import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../../Components/EmptyState';

export default function NoLines(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="construct-outline"
      title={t('plan.no_lines_title')}
      text={t('plan.no_lines_text')}
      action={{
        kind: 'secondary',
        label: t('plan.go_to_vehicles'),
        onPress: () =>
          navigation.navigate('Tabs', {screen: 'Vehicles'}, {pop: true}),
      }}
    />
  );
}
