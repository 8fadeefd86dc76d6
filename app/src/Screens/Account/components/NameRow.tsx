import {changeProfile} from '@vms/core/api/accounts';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import FormFailure from '../../../Components/FormFailure';
import ListRow from '../../../Components/ListRow';
import Sheet from '../../../Components/Sheet';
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
    <Sheet title={t('account.edit_name')} dirty={form.dirty} onClose={onClose}>
      <TextField
        form={form}
        name="display_name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <FormFailure form={form} />
      <Button
        label={t('common.save')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </Sheet>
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
