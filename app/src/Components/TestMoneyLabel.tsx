import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUser} from '../hooks/useUser';
import Pill from './Pill';

/** Belongs on every money screen. It draws nothing on a live server. */
export default function TestMoneyLabel(): ReactElement | null {
  const {t} = useTranslation();
  return useUser().test_money ? (
    <Pill tone="warning" icon="flask" label={t('common.test_money')} />
  ) : null;
}
