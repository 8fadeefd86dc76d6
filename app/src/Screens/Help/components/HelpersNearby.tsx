import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../Components/Notice';

export default function HelpersNearby({count}: {count: number}): ReactElement {
  const {t} = useTranslation();
  return count > 0 ? (
    <Notice tone="success" icon="people" text={t('help.count', {count})} />
  ) : (
    <Notice
      tone="danger"
      title={t('help.no_helpers')}
      text={t('help.no_helpers_advice')}
    />
  );
}
