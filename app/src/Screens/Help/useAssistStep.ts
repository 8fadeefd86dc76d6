import type {Step} from '@vms/core/roadside/states';
import {useState} from 'react';
import {t} from '../../i18n';
import {errorMessage, refusalOf} from '../../service/apiError';
import {haptics} from '../../service/haptics';
import {takeAssistStep} from '../../service/roadside';
import {toast} from '../../service/toast';

interface Stepper {
  /** The step that is being sent. */
  pending?: Step;
  /** Says whether it worked, having told the person if it did not. */
  take(step: Step): Promise<boolean>;
}

function explain(error: unknown): string {
  const code = refusalOf(error)?.code;
  if (code === 'already_taken') return t('help.already_taken');
  return code === 'not_found' ? t('help.assist_gone') : errorMessage(error);
}

export function useAssistStep(assistId: string): Stepper {
  const [pending, setPending] = useState<Step>();
  async function take(step: Step): Promise<boolean> {
    setPending(step);
    try {
      await takeAssistStep(assistId, step);
      haptics.success();
      return true;
    } catch (error) {
      toast.error(explain(error));
      return false;
    } finally {
      setPending(undefined);
    }
  }
  return {pending, take};
}
