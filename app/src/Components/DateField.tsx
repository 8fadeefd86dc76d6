import type {Day} from '@vms/core/calendar';
import type {ReactElement} from 'react';
import {fieldError, type Form} from '../hooks/useForm';
import DayPicker from './DayPicker';
import Field from './Field';

interface Props<Values> {
  form: Form<Values>;
  /** Its value is a `Day`, or '' when none is chosen. */
  name: keyof Values & string;
  label: string;
  hint?: string;
  /** Guides the picker. The form's own rules still decide. */
  max?: Day;
}

export default function DateField<Values>({
  form,
  name,
  label,
  hint,
  max,
}: Props<Values>): ReactElement {
  const error = fieldError(form, name);
  return (
    <Field label={label} hint={hint} error={error}>
      <DayPicker
        label={label}
        value={String(form.values[name] ?? '')}
        onChange={day => void form.setFieldValue(name, day)}
        invalid={Boolean(error)}
        max={max}
      />
    </Field>
  );
}
