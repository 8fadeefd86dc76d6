import type {GarageAction} from '@vms/core/garage/actions';
import {useState, type ReactElement} from 'react';
import Button from '../../../Components/Button';
import ConfirmDialog from '../../../Components/ConfirmDialog';
import Notice from '../../../Components/Notice';
import {errorMessage} from '../../../service/apiError';
import {editGarage} from '../../../service/garage/edit';

export interface Removal extends Omit<
  Extract<GarageAction, {type: 'remove'}>,
  'type'
> {
  label: string;
  question: string;
  consequence: string;
  /** The toast. */
  done: string;
  onRemoved(): void;
}

export default function RemoveButton({
  kind,
  id,
  label,
  question,
  consequence,
  done,
  onRemoved,
}: Removal): ReactElement {
  const [asking, setAsking] = useState(false);
  const [failure, setFailure] = useState<string>();

  function remove(): void {
    setAsking(false);
    editGarage({type: 'remove', kind, id}, done).then(onRemoved, error =>
      setFailure(errorMessage(error)),
    );
  }

  return (
    <>
      {failure && <Notice tone="danger" text={failure} />}
      <Button
        compact
        kind="dangerOutline"
        icon="trash-outline"
        label={label}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          destructive
          icon="trash-outline"
          title={question}
          text={consequence}
          confirmLabel={label}
          onConfirm={remove}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
