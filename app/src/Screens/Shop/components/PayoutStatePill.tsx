import type {PayoutStatus} from '@vms/core/api/payouts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Pill from '../../../Components/Pill';

const TONES = {prepared: 'blue', sent: 'success', returned: 'danger'} as const;

export default function PayoutStatePill({
  status,
}: {
  status: PayoutStatus;
}): ReactElement {
  const {t} = useTranslation();
  return <Pill tone={TONES[status]} label={t(`shop.${status}`)} />;
}
