import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Field from '../../../Components/Field';
import Group from '../../../Components/Group';
import SwitchRow from '../../../Components/SwitchRow';
import {locate, type Coordinates} from '../../../service/location';

interface Props {
  value: Coordinates | undefined;
  onChange(value: Coordinates | undefined): void;
}

export default function ShopLocationRow({
  value,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [state, setState] = useState<
    'idle' | 'finding' | 'denied' | 'unavailable'
  >('idle');

  async function turn(on: boolean): Promise<void> {
    if (!on) return onChange(undefined);
    setState('finding');
    const found = await locate();
    setState('problem' in found ? found.problem : 'idle');
    if ('lat' in found) onChange(found);
  }

  const unset = t(
    state === 'finding' ? 'auth.location_finding' : 'auth.location_hint',
  );
  return (
    <Field
      error={
        state === 'denied' || state === 'unavailable'
          ? t(`auth.location_${state}`)
          : undefined
      }>
      <Group>
        <SwitchRow
          icon="location-outline"
          title={t('auth.location')}
          subtitle={
            value
              ? t('auth.location_found', {
                  lat: value.lat.toFixed(4),
                  lon: value.lon.toFixed(4),
                })
              : unset
          }
          disabled={state === 'finding'}
          value={value !== undefined}
          onChange={turn}
        />
      </Group>
    </Field>
  );
}
