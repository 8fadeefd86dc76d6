import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../Components/Button';
import ResultPage from '../../Components/ResultPage';
import Screen from '../../Components/Screen';
import {deletionDropped, farewellRead} from '../../redux/deletion';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import MoneyOutcome from './components/MoneyOutcome';

export default function FarewellScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const outcome = useAppSelector(state => state.farewell.outcome);

  if (!outcome) {
    return (
      <Screen
        footer={
          <Button
            kind="secondary"
            label={t('deletion.to_sign_in')}
            onPress={() => dispatch(deletionDropped())}
          />
        }>
        <ResultPage
          outcome="waiting"
          title={t('deletion.checking_title')}
          text={t('deletion.checking_text')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <Button
          label={t('common.done')}
          onPress={() => dispatch(farewellRead())}
        />
      }>
      <ResultPage
        outcome="success"
        title={t('deletion.done_title')}
        text={t('deletion.done_text')}>
        <MoneyOutcome outcome={outcome} />
      </ResultPage>
    </Screen>
  );
}
