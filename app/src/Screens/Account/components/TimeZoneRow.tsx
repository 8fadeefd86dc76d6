import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../../Components/ConfirmDialog';
import ListRow from '../../../Components/ListRow';
import {useUser} from '../../../hooks/useUser';
import {phoneTimeZone} from '../../../lib/dates';
import {errorMessage} from '../../../service/apiError';
import {saveProfile} from '../../../service/profile';
import {toast} from '../../../service/toast';

const readable = (zone: string): string => zone.replaceAll('_', ' ');

/** The account's zone never follows a trip by itself. It is offered when the phone's differs. */
export default function TimeZoneRow(): ReactElement {
  const {t} = useTranslation();
  const [stage, setStage] = useState<'asking' | 'saving'>();
  const account = useUser().time_zone;
  const phone = phoneTimeZone();

  async function save(): Promise<void> {
    setStage('saving');
    await saveProfile({time_zone: phone}).then(
      () => toast.success(t('account.time_zone_saved')),
      error => toast.error(errorMessage(error)),
    );
    setStage(undefined);
  }

  return (
    <>
      <ListRow
        compact
        icon="globe-outline"
        title={t('account.time_zone')}
        value={readable(account)}
        onPress={phone === account ? undefined : () => setStage('asking')}
      />
      {stage && (
        <ConfirmDialog
          icon="globe-outline"
          title={t('account.time_zone_title')}
          text={t('account.time_zone_text', {
            phone: readable(phone),
            account: readable(account),
          })}
          confirmLabel={t('account.time_zone_confirm')}
          busy={stage === 'saving'}
          onConfirm={save}
          onCancel={() => setStage(undefined)}
        />
      )}
    </>
  );
}
