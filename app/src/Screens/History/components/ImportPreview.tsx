import {DATE_ORDERS, type ImportResult} from '@vms/core/api/history';
import {milesText} from '@vms/core/garage/wording';
import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import Group from '../../../Components/Group';
import ListRow from '../../../Components/ListRow';
import Notice from '../../../Components/Notice';
import Segments from '../../../Components/Segments';
import Text from '../../../Components/Text';
import {formatDay} from '../../../lib/dates';
import {joinFacts} from '../../Vehicles/wording';
import type {Import} from '../useImport';
import ImportCounts from './ImportCounts';
import LineNotes from './LineNotes';

interface Props {
  result: ImportResult;
  flow: Import;
}

export default function ImportPreview({result, flow}: Props): ReactElement {
  const {t} = useTranslation();
  const {sample, already_there, skipped_count, intervals_updated, date_order} =
    result;
  const rows = (count: number) => ({
    count,
    rows: count.toLocaleString('en-US'),
  });
  const alreadyThere =
    already_there > 0
      ? t('history.already_there', rows(already_there))
      : undefined;

  return (
    <>
      {sample.length > 0 ? (
        <>
          <ImportCounts result={result} />
          {alreadyThere && <Notice text={alreadyThere} />}
        </>
      ) : (
        <Notice
          tone={alreadyThere ? 'blue' : 'warning'}
          title={t('history.nothing_new')}
          text={alreadyThere ?? t('history.nothing_usable')}
        />
      )}
      {intervals_updated.length > 0 && (
        <Notice
          tone="success"
          text={t('history.intervals_updated', {
            names: intervals_updated.join(', '),
          })}
        />
      )}

      <Group title={t('history.read_as')}>
        {result.car && (
          <ListRow compact title={t('history.car')} value={result.car} />
        )}
        {result.unit && (
          <ListRow
            compact
            title={t('history.unit')}
            value={t(`history.unit_${result.unit}`)}
          />
        )}
        <ListRow
          compact
          title={t('history.odometer_after')}
          value={milesText(result.odometer_mi)}
        />
      </Group>
      {date_order && (
        <>
          <Text color="secondary">{t('history.dates_assumed')}</Text>
          <Segments
            label={t('history.ask_date_order')}
            options={DATE_ORDERS.map(value => ({
              value,
              label: t(`history.${value}`),
            }))}
            value={date_order}
            onChange={value => !flow.busy && flow.preview({date_order: value})}
          />
        </>
      )}
      {flow.questions.length > 0 && (
        <Button
          kind="link"
          label={t('history.change_answers')}
          disabled={flow.busy}
          onPress={flow.askAgain}
        />
      )}

      <LineNotes title={t('history.warnings')} notes={result.warnings} />
      <LineNotes
        title={t('history.skipped', rows(skipped_count))}
        notes={result.skipped}
      />

      {sample.length > 0 && (
        <Group
          title={t(
            sample.length < result.readings_added + result.services_added
              ? 'history.sample_ends'
              : 'history.sample_all',
          )}>
          {sample.map(({line, day, odometer_mi, service_type, cost_cents}) => (
            <ListRow
              key={line}
              icon={service_type ? 'construct-outline' : 'speedometer-outline'}
              tone={service_type ? 'violet' : 'blue'}
              title={service_type ?? milesText(odometer_mi ?? 0)}
              subtitle={joinFacts(
                formatDay(day),
                service_type && odometer_mi !== null && milesText(odometer_mi),
              )}
              value={cost_cents === null ? undefined : formatMoney(cost_cents)}
            />
          ))}
        </Group>
      )}
    </>
  );
}
