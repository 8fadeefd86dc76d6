import type {PlanChange} from '@vms/core/api/plan';
import {useState} from 'react';
import {useOffline} from '../../hooks/useOffline';
import {errorMessage} from '../../service/apiError';
import {savePlan} from '../../service/plan';
import {toast} from '../../service/toast';

interface PlanAction {
  busy: boolean;
  disabled: boolean;
  onPress(): void;
}

/** Props for a button that saves one change and says how it went. */
export function usePlanAction(
  change: PlanChange,
  doneMessage: string,
  onDone?: () => void,
): PlanAction {
  const [busy, setBusy] = useState(false);
  async function save(): Promise<void> {
    setBusy(true);
    try {
      await savePlan(change);
      toast.success(doneMessage);
      onDone?.();
    } catch (error) {
      toast.error(errorMessage(error));
    } finally {
      setBusy(false);
    }
  }
  return {busy, disabled: useOffline(), onPress: save};
}
