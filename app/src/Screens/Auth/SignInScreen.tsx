import {signIn} from '@vms/core/api/accounts';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, type TextInput} from 'react-native';
import Button from '../../Components/Button';
import Column from '../../Components/Column';
import FormFailure from '../../Components/FormFailure';
import Logo from '../../Components/Logo';
import Notice from '../../Components/Notice';
import Row from '../../Components/Row';
import Screen from '../../Components/Screen';
import Text from '../../Components/Text';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../Navigations/routes';
import {useAppSelector} from '../../redux/hooks';
import {callApi} from '../../service/http';
import {beginSession} from '../../service/session';
import EmailField from './components/EmailField';
import PasswordField from './components/PasswordField';
import RoadScene from './components/RoadScene';

/** Below this window height the picture would push the button off the screen. */
const ROOM_FOR_PICTURE = 740;

export default function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const expiredEmail = useAppSelector(state => state.session.user?.email);
  const password = useRef<TextInput>(null);
  const form = useForm({
    initialValues: {email: expiredEmail ?? '', password: ''},
    schema: signIn.body,
    onSubmit: async body => beginSession(await callApi(signIn, {body})),
  });

  return (
    <Screen>
      <Column gap={16} style={styles.page}>
        <Row gap={10}>
          <Logo size={40} />
          <Text variant="heading">{t('common.app_name')}</Text>
        </Row>
        <Column gap={16} style={styles.middle}>
          {height >= ROOM_FOR_PICTURE && <RoadScene height={150} />}
          <Column gap={4}>
            <Text role="heading" variant="headline" center>
              {t('auth.sign_in_title')}
            </Text>
            <Text color="secondary" center>
              {t('auth.sign_in_text')}
            </Text>
          </Column>
          {expiredEmail ? <Notice text={t('auth.sign_in_again')} /> : null}
          <EmailField
            form={form}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => password.current?.focus()}
          />
          <PasswordField
            ref={password}
            form={form}
            name="password"
            autoComplete="current-password"
          />
          <FormFailure form={form} />
          <Button
            label={t('auth.sign_in')}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
          <Button
            kind="link"
            label={t('emailCode.link')}
            onPress={() =>
              navigation.navigate('EmailCode', {email: form.values.email})
            }
          />
        </Column>
        <Row wrap gap={2} style={styles.other}>
          <Text color="secondary">{t('auth.no_account')}</Text>
          <Button
            kind="link"
            label={t('auth.create_an_account')}
            onPress={() =>
              navigation.navigate('SignUp', {email: form.values.email})
            }
          />
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1, paddingHorizontal: 8, paddingTop: 8},
  middle: {flexGrow: 1, justifyContent: 'center'},
  other: {justifyContent: 'center'},
});
