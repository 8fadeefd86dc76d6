import type {ImportResult} from '@vms/core/api/history';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Row from '../../../Components/Row';
import StatTile from '../../../Components/StatTile';

export default function ImportCounts({
  result,
}: {
  result: ImportResult;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Row align="stretch">
      <StatTile
        icon="speedometer-outline"
        value={result.readings_added.toLocaleString('en-US')}
        label={t('history.readings', {count: result.readings_added})}
      />
      <StatTile
        icon="construct-outline"
        tone="violet"
        value={result.services_added.toLocaleString('en-US')}
        label={t('history.services', {count: result.services_added})}
      />
    </Row>
  );
}
