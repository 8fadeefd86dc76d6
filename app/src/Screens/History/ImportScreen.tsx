import {milesText} from '@vms/core/garage/wording';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button, {type ButtonProps} from '../../Components/Button';
import Card from '../../Components/Card';
import EmptyState from '../../Components/EmptyState';
import ListRow from '../../Components/ListRow';
import Notice from '../../Components/Notice';
import ResultPage from '../../Components/ResultPage';
import Screen from '../../Components/Screen';
import {useOffline} from '../../hooks/useOffline';
import type {ScreenProps} from '../../Navigations/routes';
import ImportCounts from './components/ImportCounts';
import ImportPreview from './components/ImportPreview';
import ImportQuestions from './components/ImportQuestions';
import {useImport} from './useImport';

export default function ImportScreen({
  navigation,
  route,
}: ScreenProps<'ImportHistory'>): ReactElement {
  const {t} = useTranslation();
  const {vehicleId, vehicleName: vehicle} = route.params;
  const offline = useOffline();
  const flow = useImport(vehicleId);
  const {step, busy, problem, questions, answers} = flow;

  if (step.name === 'done') {
    return (
      <Screen
        title={t('history.import')}
        footer={
          <Button label={t('common.done')} onPress={navigation.goBack} />
        }>
        <ResultPage
          outcome="success"
          title={t('history.imported')}
          text={t('history.imported_text', {
            vehicle,
            miles: milesText(step.result.odometer_mi),
          })}>
          <ImportCounts result={step.result} />
        </ResultPage>
      </Screen>
    );
  }

  function mainAction(): ButtonProps {
    if (step.name === 'ask') {
      return {
        label: t('history.show_preview'),
        disabled: questions.some(({field}) => !answers[field]),
        onPress: () => flow.preview(),
      };
    }
    if (step.name === 'preview' && step.result.sample.length > 0)
      return {label: t('history.confirm'), onPress: flow.confirm};
    return {
      label: t(
        step.name === 'choose'
          ? 'history.choose_file'
          : 'history.choose_another',
      ),
      icon: 'folder-open-outline',
      onPress: flow.chooseFile,
    };
  }
  const action = mainAction();

  return (
    <Screen
      // Each step starts at its top.
      key={step.name}
      title={t('history.import')}
      footer={
        <>
          {offline ? (
            <Notice tone="warning" text={t('history.needs_network')} />
          ) : (
            problem && <Notice tone="danger" text={problem} />
          )}
          <Button
            {...action}
            busy={busy}
            disabled={offline || action.disabled}
          />
        </>
      }>
      {step.name === 'choose' ? (
        <EmptyState
          page
          icon="document-text-outline"
          title={t('history.intro_title')}
          text={t('history.intro_text')}
        />
      ) : (
        <Card flush>
          <ListRow
            icon="document-text-outline"
            title={step.file.name}
            subtitle={t('history.into', {vehicle})}
            accessibilityHint={t('history.choose_another')}
            disabled={busy || offline}
            onPress={flow.chooseFile}
          />
        </Card>
      )}
      {step.name === 'ask' && <ImportQuestions flow={flow} />}
      {step.name === 'preview' && (
        <ImportPreview result={step.result} flow={flow} />
      )}
    </Screen>
  );
}
