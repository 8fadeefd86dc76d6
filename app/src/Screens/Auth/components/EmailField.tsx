import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import TextField, {type TextFieldProps} from '../../../Components/TextField';

export default function EmailField<Values extends {email: string}>(
  props: Omit<TextFieldProps<Values>, 'name' | 'label'>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
