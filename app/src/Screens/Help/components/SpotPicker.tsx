import type {Precision} from '@vms/core/api/places';
import {formatCoordinates} from '@vms/core/roadside/coordinates';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import ChoiceRow from '../../../Components/ChoiceRow';
import Column from '../../../Components/Column';
import Field from '../../../Components/Field';
import LocationNotice from '../../../Components/LocationNotice';
import Notice from '../../../Components/Notice';
import PinMap from '../../../Components/PinMap/PinMap';
import Text from '../../../Components/Text';
import type {PhoneLocation} from '../../../hooks/useLocation';
import {spotAt, type Spot} from '../spot';
import AddressSearch from './AddressSearch';

const REACH_MILES: Record<Precision, number> = {
  address: 0.2,
  street: 1,
  zip: 4,
  city: 8,
  area: 8,
};

interface Props {
  location: PhoneLocation;
  spot?: Spot;
  error?: string;
  /** With nothing, the pin follows the phone again. */
  onChange(spot?: Spot): void;
}

function PinEditor({
  spot,
  onChange,
}: Pick<Props, 'onChange'> & {spot: Spot}): ReactElement {
  const {t} = useTranslation();
  const place = 'precision' in spot.origin ? spot.origin : undefined;
  return (
    <>
      {place && (
        <Notice
          tone={place.precision === 'address' ? 'blue' : 'warning'}
          title={place.label}
          text={t(`help.found_${place.precision}`)}
        />
      )}
      <PinMap
        label={t('help.pin_map')}
        centre={spot.origin}
        reachMiles={REACH_MILES[place?.precision ?? 'address']}
        pin={spot.pin}
        onMove={pin => onChange({...spot, pin})}
      />
      <Column gap={0}>
        <Text variant="label">
          {t('help.pin_at', {coordinates: formatCoordinates(spot.pin)})}
        </Text>
        <Text variant="meta">{t('help.pin_hint')}</Text>
        {place && (
          <Text variant="caption">{t(`place.credit_${place.source}`)}</Text>
        )}
      </Column>
      {spot.isTyped && (
        <ChoiceRow
          multiple
          title={t('help.pin_confirm')}
          selected={spot.isConfirmed}
          onPress={() => onChange({...spot, isConfirmed: !spot.isConfirmed})}
        />
      )}
    </>
  );
}

export default function SpotPicker({
  location,
  spot,
  error,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [wantsToType, setWantsToType] = useState(false);
  const isTyping = wantsToType || !!location.problem || !!spot?.isTyped;

  function toggleTyping(): void {
    if (isTyping) onChange();
    setWantsToType(!isTyping);
  }

  return (
    <Field label={t('help.where')} error={error}>
      <Column gap={10}>
        <LocationNotice location={location} text={t('help.where_off')} />
        {isTyping && (
          <AddressSearch onFound={place => onChange(spotAt(place, true))} />
        )}
        {spot ? (
          <PinEditor spot={spot} onChange={onChange} />
        ) : (
          !isTyping && <Text variant="meta">{t('help.phone_locating')}</Text>
        )}
        {!location.problem && (
          <Button
            kind="link"
            label={t(isTyping ? 'help.use_phone' : 'help.type_address')}
            onPress={toggleTyping}
          />
        )}
      </Column>
    </Field>
  );
}
