import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import ConfirmDialog from '../../../Components/ConfirmDialog';
import ListRow from '../../../Components/ListRow';
import Notice from '../../../Components/Notice';
import {useAppSelector} from '../../../redux/hooks';
import {signOutWarnings} from '../../../registry/signOutWarnings';
import {errorMessage} from '../../../service/apiError';
import {endSession} from '../../../service/session';
import {toast} from '../../../service/toast';

function SignOutDialog({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const warnings = useAppSelector(
    state => signOutWarnings.flatMap(warn => warn(state) ?? []),
    shallowEqual,
  );
  const risky = warnings.length > 0;

  function signOut(): void {
    onClose();
    endSession().catch(error => toast.error(errorMessage(error)));
  }

  return (
    <ConfirmDialog
      icon="log-out-outline"
      destructive={risky}
      title={t('account.sign_out_title')}
      text={t('account.sign_out_text')}
      confirmLabel={t(risky ? 'account.sign_out_anyway' : 'account.sign_out')}
      onConfirm={signOut}
      onCancel={onClose}>
      {warnings.map(warning => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
    </ConfirmDialog>
  );
}

export default function SignOutRow(): ReactElement {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        compact
        icon="log-out-outline"
        title={t('account.sign_out')}
        onPress={() => setAsking(true)}
      />
      {asking && <SignOutDialog onClose={() => setAsking(false)} />}
    </>
  );
}
