import type {GarageAction} from '@vms/core/garage/actions';
import {garageRefusals} from '@vms/core/garage/problems';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../Components/ConfirmDialog';
import {errorMessage, refusalOf} from '../../service/apiError';
import {editGarage} from '../../service/garage/edit';

export type OdometerAction = Extract<
  GarageAction,
  {type: `${'add' | 'change'}_${'reading' | 'service'}`}
>;

interface OdometerSave {
  /** Resolves to the record's id, or to nothing while a large jump waits to be confirmed. */
  save(action: OdometerAction, saved: string): Promise<string | undefined>;
  /** The question about that jump. A yes submits the form again. */
  jumpDialog(submit: () => void): ReactElement | null;
}

export function useOdometerSave(): OdometerSave {
  const {t} = useTranslation();
  const [question, setQuestion] = useState<string>();
  const isConfirmed = useRef(false);

  return {
    async save(action, saved) {
      const input = {...action.input, confirm_jump: isConfirmed.current};
      isConfirmed.current = false;
      try {
        return await editGarage({...action, input} as OdometerAction, saved);
      } catch (error) {
        if (refusalOf(error)?.code !== garageRefusals.jump_unconfirmed.code)
          throw error;
        setQuestion(errorMessage(error));
        return undefined;
      }
    },
    jumpDialog: submit =>
      question ? (
        <ConfirmDialog
          icon="speedometer-outline"
          title={t('mileage.jump_title')}
          text={question}
          confirmLabel={t('mileage.jump_yes')}
          cancelLabel={t('mileage.jump_no')}
          onConfirm={() => {
            isConfirmed.current = true;
            setQuestion(undefined);
            submit();
          }}
          onCancel={() => setQuestion(undefined)}
        />
      ) : null,
  };
}
