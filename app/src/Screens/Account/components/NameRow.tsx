import {changeProfile} from '@vms/core/api/accounts';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import FormSheet from '../../../Components/FormSheet';
import ListRow from '../../../Components/ListRow';
import TextField from '../../../Components/TextField';
import {useForm} from '../../../hooks/useForm';
import {useUser} from '../../../hooks/useUser';
import {saveProfile} from '../../../service/profile';
import {toast} from '../../../service/toast';

function NameSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    initialValues: {display_name: useUser().display_name},
    schema: changeProfile.body,
    async onSubmit(change) {
      await saveProfile(change);
      toast.success(t('account.name_saved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('account.edit_name')} onClose={onClose}>
      <TextField
        form={form}
        name="display_name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export default function NameRow(): ReactElement {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        compact
        icon="person-outline"
        title={t('account.name')}
        value={useUser().display_name}
        onPress={() => setEditing(true)}
      />
      {editing && <NameSheet onClose={() => setEditing(false)} />}
    </>
  );
}
