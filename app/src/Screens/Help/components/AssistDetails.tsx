import type {Assist} from '@vms/core/api/roadside';
import {formatCoordinates} from '@vms/core/roadside/coordinates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../Components/Card';
import Column from '../../../Components/Column';
import Text from '../../../Components/Text';
import {needsText, problemName} from '../labels';

export default function AssistDetails({
  assist: {problem_type, needs, lat, lon, note},
}: {
  assist: Assist;
}): ReactElement {
  const {t} = useTranslation();
  const facts = [
    [t('help.fact_problem'), problemName(problem_type)],
    [t('help.needs'), needs.length > 0 && needsText(needs)],
    [
      t('help.fact_spot'),
      lat !== undefined && lon !== undefined && formatCoordinates({lat, lon}),
    ],
    [t('help.fact_note'), note],
  ] as const;
  return (
    <Card>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Column key={label} gap={0}>
            <Text variant="caption">{label}</Text>
            <Text variant="rowTitle" selectable>
              {value}
            </Text>
          </Column>
        ))}
    </Card>
  );
}
