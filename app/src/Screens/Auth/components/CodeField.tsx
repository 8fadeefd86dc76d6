import {SIGN_IN_CODE_LENGTH} from '@vms/core/api/accounts';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import BareInput from '../../../Components/BareInput';
import Column from '../../../Components/Column';
import Field from '../../../Components/Field';
import InputBox from '../../../Components/InputBox';
import Row from '../../../Components/Row';
import Text from '../../../Components/Text';
import {fieldError, type Form} from '../../../hooks/useForm';
import {t} from '../../../i18n';

const PLACES = Array.from({length: SIGN_IN_CODE_LENGTH}, (_, place) => place);

/** For `useForm`'s `check`: a half-typed code would use up one of its few tries. */
export function checkCode({code = ''}: {code?: string}): {code?: string} {
  return code.length < SIGN_IN_CODE_LENGTH
    ? {code: t('emailCode.code_incomplete', {count: SIGN_IN_CODE_LENGTH})}
    : {};
}

/** The boxes only draw. One clear input lies over them, so paste, autofill and screen readers work. */
export default function CodeField<Values extends {code: string}>({
  form,
}: {
  form: Form<Values>;
}): ReactElement {
  const [focused, setFocused] = useState(false);
  const {code} = form.values;
  const error = fieldError(form, 'code');
  const nextPlace = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);

  return (
    <Field label={t('emailCode.code')} error={error}>
      <View>
        <Row aria-hidden gap={6}>
          {PLACES.map(place => (
            <Column key={place} fill>
              <InputBox
                focused={focused && place === nextPlace}
                invalid={Boolean(error)}>
                <Text
                  variant="title"
                  center
                  maxFontSizeMultiplier={1.3}
                  style={styles.digit}>
                  {code[place]}
                </Text>
              </InputBox>
            </Column>
          ))}
        </Row>
        <BareInput
          autoFocus
          caretHidden
          aria-label={t('emailCode.code')}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={typed =>
            form.setFieldValue(
              'code',
              typed.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH),
            )
          }
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onSubmitEditing={form.submit}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  digit: {flex: 1, marginHorizontal: -12},
  input: {color: 'transparent'},
});
