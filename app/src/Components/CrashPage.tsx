import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import EmptyState from './EmptyState';
import Splash from './Splash';

export default function CrashPage({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Splash>
      <EmptyState
        page
        icon="construct-outline"
        title={t('common.crash_title')}
        text={t('common.crash_text')}
        action={{label: t('common.try_again'), onPress: resetErrorBoundary}}
      />
    </Splash>
  );
}
