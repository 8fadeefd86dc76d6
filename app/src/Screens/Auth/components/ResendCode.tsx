import {sendSignInCode} from '@vms/core/api/accounts';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import {errorMessage} from '../../../service/apiError';
import {callApi} from '../../../service/http';
import {toast} from '../../../service/toast';

export default function ResendCode({
  email,
  onSent,
}: {
  email: string;
  onSent(): void;
}): ReactElement {
  const {t} = useTranslation();
  const [busy, setBusy] = useState(false);

  async function resend(): Promise<void> {
    setBusy(true);
    try {
      await callApi(sendSignInCode, {body: {email}});
      toast.info(t('emailCode.resent'));
      onSent();
    } catch (error) {
      toast.error(errorMessage(error));
    } finally {
      setBusy(false);
    }
  }

  return (
    <Button
      kind="link"
      label={t('emailCode.resend')}
      busy={busy}
      onPress={resend}
    />
  );
}
