import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '../../../Components/ListRow';

export default function DeleteDataRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      compact
      destructive
      icon="trash-outline"
      title={t('deletion.title')}
      onPress={() => navigation.navigate('DeleteData')}
    />
  );
}
