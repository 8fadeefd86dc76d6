import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../Components/Notice';
import {useWaitingIds} from '../useGarage';

export default function WaitingNotice(): ReactElement | null {
  const {t} = useTranslation();
  const count = useWaitingIds().size;
  if (count === 0) return null;
  return (
    <Notice
      tone="neutral"
      icon="cloud-upload-outline"
      title={t('garage.waiting', {count})}
      text={t('garage.waiting_text')}
    />
  );
}
