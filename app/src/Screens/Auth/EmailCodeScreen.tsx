import {
  MIN_PASSWORD_LENGTH,
  sendSignInCode,
  SIGN_IN_CODE_MINUTES,
  signIn,
} from '@vms/core/api/accounts';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../Components/Button';
import Column from '../../Components/Column';
import FormFailure from '../../Components/FormFailure';
import IconDisc from '../../Components/IconDisc';
import LeaveGuard from '../../Components/LeaveGuard';
import Row from '../../Components/Row';
import Screen from '../../Components/Screen';
import Text from '../../Components/Text';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../Navigations/routes';
import {callApi} from '../../service/http';
import {beginSession} from '../../service/session';
import CodeField, {checkCode} from './components/CodeField';
import EmailField from './components/EmailField';
import PasswordField from './components/PasswordField';
import ResendCode from './components/ResendCode';

function Intro({title, text}: {title: string; text: string}): ReactElement {
  return (
    <Column gap={4}>
      <Row style={styles.centered}>
        <IconDisc icon="shield-checkmark-outline" size={80} />
      </Row>
      <Text role="heading" variant="headline" center style={styles.title}>
        {title}
      </Text>
      <Text color="secondary" center>
        {text}
      </Text>
    </Column>
  );
}

function EnterCode({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail(): void;
}): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    initialValues: {code: '', new_password: ''},
    schema: signIn.body,
    toBody: ({code, new_password}) => ({
      email,
      code,
      new_password: new_password || undefined,
    }),
    check: checkCode,
    onSubmit: async body => beginSession(await callApi(signIn, {body})),
  });

  return (
    <>
      <Intro
        title={t('emailCode.enter_title')}
        text={t('emailCode.enter_text', {email, minutes: SIGN_IN_CODE_MINUTES})}
      />
      <CodeField form={form} />
      <PasswordField
        form={form}
        name="new_password"
        label={t('emailCode.new_password')}
        hint={t('emailCode.new_password_hint', {count: MIN_PASSWORD_LENGTH})}
        autoComplete="new-password"
      />
      <FormFailure form={form} />
      <Button
        label={t('auth.sign_in')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <Row wrap gap={4} style={styles.centered}>
        <ResendCode
          email={email}
          onSent={() => form.setFieldValue('code', '')}
        />
        <Button
          kind="link"
          label={t('emailCode.change_email')}
          onPress={onChangeEmail}
        />
      </Row>
      <LeaveGuard form={form} />
    </>
  );
}

export default function EmailCodeScreen({
  route,
}: ScreenProps<'EmailCode'>): ReactElement {
  const {t} = useTranslation();
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({
    initialValues: {email: route.params.email},
    schema: sendSignInCode.body,
    async onSubmit(body) {
      await callApi(sendSignInCode, {body});
      setSentTo(body.email);
    },
  });

  return (
    <Screen title="">
      <Column gap={16} style={styles.page}>
        {sentTo ? (
          <EnterCode
            email={sentTo}
            onChangeEmail={() => setSentTo(undefined)}
          />
        ) : (
          <>
            <Intro
              title={t('emailCode.title')}
              text={t('emailCode.ask_text')}
            />
            <EmailField
              form={form}
              returnKeyType="send"
              onSubmitEditing={form.submit}
            />
            <FormFailure form={form} />
            <Button
              label={t('emailCode.send')}
              busy={form.isSubmitting}
              onPress={form.submit}
            />
          </>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {paddingHorizontal: 8},
  centered: {justifyContent: 'center'},
  title: {marginTop: 8},
});
