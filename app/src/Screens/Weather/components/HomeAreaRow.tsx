import {placeQuestion, resolvePlace} from '@vms/core/api/places';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import FormFailure from '../../../Components/FormFailure';
import FormSheet from '../../../Components/FormSheet';
import ListRow from '../../../Components/ListRow';
import TextField from '../../../Components/TextField';
import {useForm} from '../../../hooks/useForm';
import {useUser} from '../../../hooks/useUser';
import {callApi} from '../../../service/http';
import {PLACE_REFUSAL_FIELDS} from '../../../service/places';
import {saveProfile} from '../../../service/profile';
import {toast} from '../../../service/toast';

function HomeAreaSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const {home_area} = useUser();
  const form = useForm({
    initialValues: {address: home_area?.label ?? ''},
    schema: placeQuestion,
    toBody: fields => ({...fields, coarse: true}),
    refusalFields: PLACE_REFUSAL_FIELDS,
    async onSubmit(body) {
      const {label, lat, lon} = await callApi(resolvePlace, {body});
      await saveProfile({home_area: {label, lat, lon}});
      toast.success(t('place.home_saved', {label}));
      onClose();
    },
  });
  const removal = useForm({
    initialValues: {},
    async onSubmit() {
      await saveProfile({home_area: null});
      toast.success(t('place.home_removed'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('place.home_area')}
      subtitle={t('place.home_text')}

      footer={
        home_area && (
          <>
            <FormFailure form={removal} />
            <Button
              kind="link"
              label={t('place.home_remove')}
              busy={removal.isSubmitting}
              onPress={removal.submit}
            />
          </>
        )
      }
      onClose={onClose}>
      <TextField
        form={form}
        name="address"
        label={t('place.home_field')}
        hint={t('place.credit_geonames')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export default function HomeAreaRow(): ReactElement {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        compact
        icon="home-outline"
        title={t('place.home_area')}
        value={useUser().home_area?.label ?? t('place.home_unset')}
        onPress={() => setEditing(true)}
      />
      {editing && <HomeAreaSheet onClose={() => setEditing(false)} />}
    </>
  );
}
