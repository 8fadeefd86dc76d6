import {
  MIN_PASSWORD_LENGTH,
  ROLES,
  signUp,
  type Role,
} from '@vms/core/api/accounts';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput} from 'react-native';
import Button from '../../Components/Button';
import Column from '../../Components/Column';
import FormFailure from '../../Components/FormFailure';
import LeaveGuard from '../../Components/LeaveGuard';
import Screen from '../../Components/Screen';
import Segments from '../../Components/Segments';
import Text from '../../Components/Text';
import TextField from '../../Components/TextField';
import {useForm} from '../../hooks/useForm';
import {phoneTimeZone} from '../../lib/dates';
import type {ScreenProps} from '../../Navigations/routes';
import {callApi} from '../../service/http';
import type {Coordinates} from '../../service/location';
import {beginSession} from '../../service/session';
import EmailField from './components/EmailField';
import PasswordField from './components/PasswordField';
import ShopLocationRow from './components/ShopLocationRow';

export default function SignUpScreen({
  route,
}: ScreenProps<'SignUp'>): ReactElement {
  const {t} = useTranslation();
  const [role, setRole] = useState<Role>('driver');
  const [place, setPlace] = useState<Coordinates>();
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const form = useForm({
    initialValues: {
      business_name: '',
      display_name: '',
      email: route.params.email,
      password: '',
    },
    schema: signUp.body,
    toBody: ({business_name, ...person}) => ({
      ...person,
      ...(role === 'vendor' && {business_name, ...place}),
      role,
      time_zone: phoneTimeZone(),
    }),
    refusalFields: {email_taken: 'email'},
    onSubmit: async body =>
      beginSession(await callApi(signUp, {body}), {isNewAccount: true}),
  });

  return (
    <Screen title={t('auth.sign_up_title')}>
      <Column gap={16} style={styles.page}>
        <Segments
          label={t('auth.role')}
          options={ROLES.map(value => ({
            value,
            label: t(`auth.role_${value}`),
          }))}
          value={role}
          onChange={setRole}
        />
        <Text color="secondary" center>
          {t(`auth.sign_up_${role}`)}
        </Text>
        {role === 'vendor' && (
          <>
            <TextField
              form={form}
              name="business_name"
              label={t('auth.business_name')}
              hint={t('auth.business_name_hint')}
              icon="storefront-outline"
              autoCapitalize="words"
            />
            <ShopLocationRow value={place} onChange={setPlace} />
          </>
        )}
        <TextField
          form={form}
          name="display_name"
          label={t('auth.name')}
          icon="person-outline"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => email.current?.focus()}
        />
        <EmailField
          ref={email}
          form={form}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => password.current?.focus()}
        />
        <PasswordField
          ref={password}
          form={form}
          name="password"
          hint={t('auth.password_hint', {count: MIN_PASSWORD_LENGTH})}
          autoComplete="new-password"
        />
        <FormFailure form={form} />
        <Button
          label={t('auth.sign_up')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      </Column>
      <LeaveGuard form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({page: {paddingHorizontal: 8}});
