import {StackActions, useNavigation} from '@react-navigation/native';
import type {Assist} from '@vms/core/api/roadside';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import ResultPage from '../../../Components/ResultPage';
import Screen from '../../../Components/Screen';
import {problemName} from '../labels';

export default function AssistEnded({
  assist: {state, party, problem_type},
}: {
  assist: Assist;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const ending =
    state === 'resolved' || state === 'cancelled' ? state : 'expired';
  const mayAskAgain = ending === 'expired' && party === 'requester';
  const footer = (
    <>
      {mayAskAgain && (
        <Button
          label={t('help.ask_again')}
          onPress={() => navigation.dispatch(StackActions.replace('GetHelp'))}
        />
      )}
      <Button
        kind={mayAskAgain ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={navigation.goBack}
      />
    </>
  );
  return (
    <Screen title={problemName(problem_type)} footer={footer}>
      <ResultPage
        outcome={ending === 'resolved' ? 'success' : 'waiting'}
        icon={ending === 'cancelled' ? 'close' : undefined}
        title={t(`help.state_${ending}`)}
        text={t(`help.ended_${ending}_${party}`)}
      />
    </Screen>
  );
}
