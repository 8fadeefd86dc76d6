import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../../Components/EmptyState';

export default function NoMoneyYet(): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('wallet.no_transactions')}
      text={t('wallet.no_transactions_text')}
    />
  );
}
