import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AddCard from '../../../Components/AddCard';

export default function AddVehicleCard({hint}: {hint?: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <AddCard
      label={t('garage.add')}
      hint={hint}
      onPress={() => navigation.navigate('VehicleForm', {})}
    />
  );
}
