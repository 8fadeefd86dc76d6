import type {IntervalStatus} from '@vms/core/garage/due';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../Components/Button';

const SHOWN_AT_FIRST = 3;

/** The first few intervals, with all that are urgent or named in `keptIds`, and a button for the rest. */
export function useShortList(
  intervals: IntervalStatus[],
  keptIds: string[] = [],
): {shown: IntervalStatus[]; showMore: ReactElement | null} {
  const {t} = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = intervals.filter(
    ({id, state}, index) =>
      index < SHOWN_AT_FIRST || state !== 'ok' || keptIds.includes(id),
  );
  const count = intervals.length - shown.length;
  if (showsAll || count <= 1) return {shown: intervals, showMore: null};
  return {
    shown,
    showMore: (
      <Button
        compact
        kind="secondary"
        icon="chevron-down"
        label={t('intervals.show_more', {count})}
        onPress={() => setShowsAll(true)}
      />
    ),
  };
}
