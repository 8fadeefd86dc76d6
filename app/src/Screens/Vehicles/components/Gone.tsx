import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../../Components/EmptyState';
import Screen from '../../../Components/Screen';
import GarageState from './GarageState';

/** For a screen whose record has been deleted, perhaps on another phone. */
export default function Gone(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title="">
      <GarageState>
        <EmptyState
          page
          icon="trash-outline"
          tone="neutral"
          title={t('garage.gone')}
          text={t('garage.gone_text')}
        />
      </GarageState>
    </Screen>
  );
}
