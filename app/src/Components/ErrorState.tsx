import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {errorMessage, isUnanswered} from '../service/apiError';
import EmptyState from './EmptyState';

interface Props {
  error: unknown;
  onRetry(): unknown;
  title?: string;
  busy?: boolean;
}

export default function ErrorState({
  error,
  onRetry,
  title,
  busy,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={
        isUnanswered(error) ? 'cloud-offline-outline' : 'alert-circle-outline'
      }
      title={title ?? t('common.load_failed')}
      text={errorMessage(error)}
      action={{
        label: t('common.try_again'),
        kind: 'secondary',
        onPress: onRetry,
        busy,
      }}
    />
  );
}
