import type {IntervalStatus} from '@vms/core/garage/due';
import {likelyDueRange, mileagePoints} from '@vms/core/garage/farDates';
import type {LikelyRange, MileagePoint} from '@vms/core/garage/likelyRange';
import type {ReadingLog} from '@vms/core/garage/records';
import {useMemo} from 'react';
import {useToday} from '../../hooks/useToday';

const pointsByLog = new WeakMap<ReadingLog, MileagePoint[]>();

function pointsOf(log: ReadingLog): MileagePoint[] {
  const points = pointsByLog.get(log) ?? mileagePoints(log);
  pointsByLog.set(log, points);
  return points;
}

export function useLikelyRange(
  status: IntervalStatus,
  log: ReadingLog,
): LikelyRange | null {
  const today = useToday();
  return useMemo(
    () => likelyDueRange(status, pointsOf(log), today),
    [status, log, today],
  );
}
