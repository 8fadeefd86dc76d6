import type {SaleDraft} from '@vms/core/counter/sale';
import {PRESETS} from '@vms/core/garage/presets';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import Chips from '../../../Components/Chips';
import Column from '../../../Components/Column';
import TextField from '../../../Components/TextField';
import type {Form} from '../../../hooks/useForm';

const CHIPS_SHOWN = 6;
// The names that drivers track, so that a receipt matches the service it paid for.
const SERVICES = PRESETS.map(preset => preset.service_type);
const COMMONEST = SERVICES.slice(0, CHIPS_SHOWN);

function suggestionsFor(typed: string): string[] {
  if (COMMONEST.includes(typed)) return COMMONEST;
  const part = typed.trim().toLowerCase();
  return SERVICES.filter(name => name.toLowerCase().includes(part)).slice(
    0,
    CHIPS_SHOWN,
  );
}

export default function ServiceField({
  form,
  readOnly,
}: {
  form: Form<SaleDraft>;
  readOnly: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const suggestions = suggestionsFor(form.values.service);

  function choose(service: string): void {
    if (readOnly) return;
    Keyboard.dismiss();
    void form.setFieldValue('service', service);
  }

  return (
    <Column>
      <TextField
        form={form}
        name="service"
        label={t('scan.service')}
        placeholder={t('scan.service_placeholder')}
        autoComplete="off"
        readOnly={readOnly}
      />
      {suggestions.length > 0 && (
        <Chips
          label={t('scan.common_services')}
          options={suggestions.map(label => ({label, value: label}))}
          value={form.values.service}
          onChange={choose}
        />
      )}
    </Column>
  );
}
