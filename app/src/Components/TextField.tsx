import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {fonts} from '../constant/typography';
import {fieldError, type Form} from '../hooks/useForm';
import BareInput, {type BareInputProps} from './BareInput';
import Field from './Field';
import Icon, {type IconName} from './Icon';
import IconButton from './IconButton';
import InputBox from './InputBox';
import Text from './Text';

export interface TextFieldProps<Values> extends BareInputProps {
  form: Form<Values>;
  name: keyof Values & string;
  label: string;
  hint?: string;
  icon?: IconName;
  prefix?: string;
  /** A unit, such as "mi". */
  suffix?: string;
  /** A large underlined figure, for a form's one main number. */
  large?: boolean;
}

export default function TextField<Values>({
  form,
  name,
  label,
  hint,
  icon,
  prefix,
  suffix,
  large,
  secureTextEntry,
  ref,
  ...input
}: TextFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const error = fieldError(form, name);
  const box = useRef<TextInput>(null);
  useImperativeHandle(ref, () => box.current as TextInput);

  // Focus scrolls the first problem into view. Only a new try moves it, never typing.
  const settledTries = form.isSubmitting ? 0 : form.submitCount;
  const focusIfFirstAtFault = useEffectEvent(() => {
    if (
      Object.keys(form.values as object).find(key => key in form.errors) ===
      name
    )
      box.current?.focus();
  });
  useEffect(() => {
    if (settledTries > 0) focusIfFirstAtFault();
  }, [settledTries]);

  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox focused={focused} invalid={Boolean(error)} underlined={large}>
        {icon && <Icon name={icon} color="secondary" />}
        {prefix ? (
          <Text variant={large ? 'figure' : 'strong'} color="secondary">
            {prefix}
          </Text>
        ) : null}
        <BareInput
          ref={box}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={String(form.values[name] ?? '')}
          secureTextEntry={secureTextEntry && !revealed}
          {...input}
          onChangeText={typed => {
            void form.setFieldValue(name, typed);
            input.onChangeText?.(typed);
          }}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            large && styles.large,
            input.multiline && styles.multiline,
            input.style,
          ]}
        />
        {suffix ? (
          <Text variant="strong" color="secondary">
            {suffix}
          </Text>
        ) : null}
        {secureTextEntry && (
          <View style={styles.reveal}>
            <IconButton
              plain
              color="secondary"
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(
                revealed ? 'common.hide_password' : 'common.show_password',
              )}
              onPress={() => setRevealed(!revealed)}
            />
          </View>
        )}
      </InputBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  large: {fontFamily: fonts.extraBold, fontSize: 36},
  multiline: {minHeight: 110, paddingVertical: 14, textAlignVertical: 'top'},
  reveal: {marginRight: -10},
});
