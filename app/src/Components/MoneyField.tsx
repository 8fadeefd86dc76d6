import type {ReactElement} from 'react';
import TextField, {type TextFieldProps} from './TextField';

/** Holds dollars as typed. List its name under `money` in `useForm` to get cents. */
export default function MoneyField<Values>(
  props: TextFieldProps<Values>,
): ReactElement {
  return (
    <TextField
      prefix="$"
      placeholder="0.00"
      inputMode="decimal"
      autoComplete="off"
      {...props}
    />
  );
}
