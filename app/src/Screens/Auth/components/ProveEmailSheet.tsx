import {
  proveEmail,
  sendSignInCode,
  SIGN_IN_CODE_MINUTES,
} from '@vms/core/api/accounts';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import FormFailure from '../../../Components/FormFailure';
import Sheet from '../../../Components/Sheet';
import {useForm} from '../../../hooks/useForm';
import {useUser} from '../../../hooks/useUser';
import {useAppDispatch} from '../../../redux/hooks';
import {profileChanged} from '../../../redux/session';
import {callApi} from '../../../service/http';
import {toast} from '../../../service/toast';
import CodeField, {checkCode} from './CodeField';
import ResendCode from './ResendCode';

export default function ProveEmailSheet({
  onClose,
  onProved,
}: {
  onClose(): void;
  /** Carries on with whatever asked for the proof. */
  onProved?(): void;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {email} = useUser();
  const [isSent, setSent] = useState(false);
  const asking = useForm({
    initialValues: {},
    async onSubmit() {
      await callApi(sendSignInCode, {body: {email}});
      setSent(true);
    },
  });
  const proving = useForm({
    initialValues: {code: ''},
    schema: proveEmail.body,
    check: checkCode,
    async onSubmit(body) {
      dispatch(profileChanged(await callApi(proveEmail, {body})));
      toast.success(t('emailCode.proved'));
      onClose();
      onProved?.();
    },
  });
  const step = isSent ? proving : asking;

  return (
    <Sheet
      title={t('emailCode.prove_title')}
      subtitle={t(isSent ? 'emailCode.prove_sent' : 'emailCode.prove_text', {
        email,
        minutes: SIGN_IN_CODE_MINUTES,
      })}
      dirty={proving.dirty}
      onClose={onClose}>
      {isSent && <CodeField form={proving} />}
      <FormFailure form={step} />
      <Button
        label={t(isSent ? 'emailCode.prove' : 'emailCode.send')}
        busy={step.isSubmitting}
        onPress={step.submit}
      />
      {isSent && <ResendCode email={email} onSent={proving.resetForm} />}
    </Sheet>
  );
}
