import type {HeldCode} from '@vms/core/counter/sale';
import {SCAN_HOLD_MS} from '@vms/core/payCode';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../Components/Card';
import CountdownRing from '../../../Components/CountdownRing';
import ListRow from '../../../Components/ListRow';
import Notice from '../../../Components/Notice';
import {useForeground} from '../../../hooks/useForeground';

export function useHoldEnded({heldUntil}: HeldCode): boolean {
  const foreground = useForeground();
  const [ended, setEnded] = useState(Date.now() >= heldUntil);
  // Timers stand still in the background, so this one is set again on return.
  useEffect(() => {
    if (!foreground) return;
    const timer = setTimeout(() => setEnded(true), heldUntil - Date.now());
    return () => clearTimeout(timer);
  }, [foreground, heldUntil]);
  return ended;
}

export default function HoldStatus({
  code,
  ended,
}: {
  code: HeldCode;
  ended: boolean;
}): ReactElement {
  const {t} = useTranslation();
  if (ended)
    return (
      <Notice
        tone="warning"
        title={t('scan.token_expired')}
        text={t('scan.hold_ended')}
      />
    );

  return (
    <Card flush>
      <ListRow
        icon="checkmark"
        tone="success"
        title={t('scan.accepted')}
        subtitle={t('scan.held')}
        trailing={
          <CountdownRing
            label={t('scan.seconds_held')}
            fullMs={SCAN_HOLD_MS}
            leftMs={code.heldUntil - Date.now()}
          />
        }
      />
    </Card>
  );
}
