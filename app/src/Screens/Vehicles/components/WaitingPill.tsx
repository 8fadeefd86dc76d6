import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Pill from '../../../Components/Pill';

export default function WaitingPill(): ReactElement {
  const {t} = useTranslation();
  return <Pill icon="cloud-upload-outline" label={t('garage.not_synced')} />;
}
