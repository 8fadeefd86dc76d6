import {MINUTE_MS} from '@vms/core/duration';
import {useEffect} from 'react';
import {useForeground} from '../../hooks/useForeground';
import {useOnReturn} from '../../hooks/useOnReturn';
import {useToday} from '../../hooks/useToday';
import {useUser} from '../../hooks/useUser';
import {useAppSelector} from '../../redux/hooks';
import {updateReminders} from '../../service/garage/reminders';
import {syncSoon} from '../../service/garage/sync';

/** Lets the screen answer a save before every vehicle's reminders are worked out. */
const SETTLE_MS = 300;

/** Syncs the garage, and keeps its reminders raised and scheduled. */
export function useGarageWatch(): void {
  const foreground = useForeground();
  const replica = useAppSelector(state => state.garage.replica);
  const permission = useAppSelector(state => state.alerts.permission);
  const {time_zone} = useUser();
  const today = useToday();

  useOnReturn(syncSoon);
  useEffect(() => {
    if (!foreground) return;
    const timer = setInterval(syncSoon, MINUTE_MS);
    return () => clearInterval(timer);
  }, [foreground]);

  useEffect(() => {
    // Timers stop in the background.
    if (!foreground) return void updateReminders();
    const timer = setTimeout(updateReminders, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [replica, permission, time_zone, today, foreground]);
}
