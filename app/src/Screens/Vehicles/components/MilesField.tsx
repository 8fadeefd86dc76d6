import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import TextField, {type TextFieldProps} from '../../../Components/TextField';

/** List its name under `numbers` in `useForm`. */
export default function MilesField<Values>(
  props: TextFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      inputMode="numeric"
      autoComplete="off"
      suffix={t('garage.mi')}
      {...props}
    />
  );
}
