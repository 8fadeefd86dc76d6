import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import {openCameraSettings} from '../../../Components/CodeScanner/CodeScanner';
import EmptyState from '../../../Components/EmptyState';
import Notice from '../../../Components/Notice';
import Screen from '../../../Components/Screen';

interface Props {
  why: 'denied' | 'unavailable';
  /** What an earlier scan left to charge. */
  kept?: string;
  onRetry(): void;
  onType(): void;
}

export default function NoCamera({
  why,
  kept,
  onRetry,
  onType,
}: Props): ReactElement {
  const {t} = useTranslation();
  const openSettings = why === 'denied' ? openCameraSettings : undefined;
  const advice = openSettings
    ? 'scan.denied_phone_text'
    : (`scan.${why}_text` as const);

  return (
    <Screen
      title={t('scan.title')}
      footer={
        <>
          <Button
            label={t(openSettings ? 'scan.open_settings' : 'common.try_again')}
            onPress={openSettings ?? onRetry}
          />
          <Button
            kind="secondary"
            icon="keypad-outline"
            label={t('scan.type_code')}
            onPress={onType}
          />
        </>
      }>
      {kept ? <Notice text={kept} /> : null}
      <EmptyState
        page
        icon="camera-outline"
        title={t(`scan.${why}`)}
        text={t(advice)}
      />
    </Screen>
  );
}
