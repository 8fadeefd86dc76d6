import {placeQuestion, resolvePlace, type Place} from '@vms/core/api/places';
import {parseCoordinates} from '@vms/core/roadside/coordinates';
import type {Position} from '@vms/core/roadside/distance';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import Button from '../../../Components/Button';
import FormFailure from '../../../Components/FormFailure';
import TextField from '../../../Components/TextField';
import {useForm} from '../../../hooks/useForm';
import {callApi} from '../../../service/http';
import {PLACE_REFUSAL_FIELDS} from '../../../service/places';

export default function AddressSearch({
  onFound,
}: {
  onFound(place: Position | Place): void;
}): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    initialValues: {address: ''},
    schema: placeQuestion,
    refusalFields: PLACE_REFUSAL_FIELDS,
    async onSubmit(body) {
      onFound(
        parseCoordinates(body.address) ?? (await callApi(resolvePlace, {body})),
      );
      Keyboard.dismiss();
    },
  });
  return (
    <>
      <TextField
        form={form}
        name="address"
        label={t('help.address')}
        icon="search-outline"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={form.submit}
      />
      <FormFailure form={form} />
      <Button
        compact
        kind="secondary"
        label={t('help.find')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
