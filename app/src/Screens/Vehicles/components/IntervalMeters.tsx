import type {DueState, IntervalStatus} from '@vms/core/garage/due';
import {milesText} from '@vms/core/garage/wording';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Column from '../../../Components/Column';
import ProgressBar from '../../../Components/ProgressBar';
import Row from '../../../Components/Row';
import Text from '../../../Components/Text';
import type {ColorRole} from '../../../constant/theme';
import {formatDay} from '../../../lib/dates';
import {daysLeftText, milesLeftText} from '../wording';

export const BAR_COLORS: Record<DueState, ColorRole> = {
  due: 'dangerFill',
  near: 'warningFill',
  ok: 'link',
};

interface MeterProps {
  label: string;
  left: string;
  limit: string;
  progress: number | null;
  state: DueState;
}

function Meter({
  label,
  left,
  limit,
  progress,
  state,
}: MeterProps): ReactElement {
  return (
    <Column gap={4}>
      <Row spread wrap gap={4}>
        <Text variant="label">{left}</Text>
        <Text variant="meta">{limit}</Text>
      </Row>
      <ProgressBar
        label={label}
        value={progress ?? 0}
        color={BAR_COLORS[state]}
      />
    </Column>
  );
}

/** Progress by miles and by time. The limit that makes it urgent takes the warning colour. */
export default function IntervalMeters({
  status,
}: {
  status: IntervalStatus;
}): ReactElement {
  const {t} = useTranslation();
  const {due_mi, due_on, miles_left, days_left, state, due_reason} = status;
  return (
    <>
      {due_mi !== null && miles_left !== null && (
        <Meter
          label={t('intervals.by_miles')}
          left={milesLeftText(miles_left)}
          limit={t('intervals.at', {miles: milesText(due_mi)})}
          progress={status.progress_by_miles}
          state={due_reason === 'miles' ? state : 'ok'}
        />
      )}
      {due_on !== null && days_left !== null && (
        <Meter
          label={t('intervals.by_time')}
          left={daysLeftText(days_left)}
          limit={t('intervals.due_on', {day: formatDay(due_on)})}
          progress={status.progress_by_time}
          state={due_reason === 'date' || days_left <= 0 ? state : 'ok'}
        />
      )}
    </>
  );
}
