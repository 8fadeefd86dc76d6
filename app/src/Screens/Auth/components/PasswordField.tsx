import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import TextField, {type TextFieldProps} from '../../../Components/TextField';

type Props<Values> = Omit<TextFieldProps<Values>, 'label'> & {label?: string};

/** The last field of its form: the keyboard's Go key submits. */
export default function PasswordField<Values>(
  props: Props<Values>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('auth.password')}
      icon="lock-closed-outline"
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={props.form.submit}
      {...props}
    />
  );
}
