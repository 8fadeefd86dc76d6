import type {PlanLine} from '@vms/core/api/plan';
import {formatMoney} from '@vms/core/money';
import {useDeferredValue, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Group from '../../../Components/Group';
import ListRow from '../../../Components/ListRow';
import SectionTitle from '../../../Components/SectionTitle';
import Text from '../../../Components/Text';
import {useOffline} from '../../../hooks/useOffline';
import {formatDay} from '../../../lib/dates';
import LineSheet from './LineSheet';
import NoLines from './NoLines';

/** More than a screen holds. The rest are drawn after the screen has opened. */
const DRAWN_AT_ONCE = 12;

const isCovered = ({saved_cents, est_cost_cents}: PlanLine): boolean =>
  est_cost_cents > 0 && saved_cents >= est_cost_cents;

export default function PlanLines({lines}: {lines: PlanLine[]}): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const [editing, setEditing] = useState<PlanLine>();
  const drawn = useDeferredValue(lines, lines.slice(0, DRAWN_AT_ONCE));

  if (lines.length === 0) return <NoLines />;
  return (
    <>
      <SectionTitle title={t('plan.lines')} />
      <Group>
        {drawn.map(line => (
          <ListRow
            key={line.interval_id}
            icon="construct-outline"
            tone={isCovered(line) ? 'success' : 'blue'}
            title={line.service_type}
            titleLines={2}
            subtitle={t('plan.line_due', {
              vehicle: line.vehicle_name,
              day: formatDay(line.due_on),
            })}
            value={
              line.est_cost_cents > 0
                ? formatMoney(line.est_cost_cents)
                : undefined
            }
            trailing={
              line.est_cost_cents > 0 ? (
                <Text variant="caption">
                  {t('plan.line_saved', {
                    amount: formatMoney(line.saved_cents),
                  })}
                </Text>
              ) : (
                <Text variant="label" color="link">
                  {t('plan.add_cost')}
                </Text>
              )
            }
            disabled={offline}
            onPress={() => setEditing(line)}
          />
        ))}
      </Group>
      {editing && (
        <LineSheet line={editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
