import {formatCoordinates} from '@vms/core/roadside/coordinates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import Button from '../../../Components/Button';
import Card from '../../../Components/Card';
import Column from '../../../Components/Column';
import Text from '../../../Components/Text';
import type {PhoneLocation} from '../../../hooks/useLocation';
import {toast} from '../../../service/toast';

/** Needs no server, so it works offline. */
export default function Call911({
  location: {position, problem},
}: {
  location: PhoneLocation;
}): ReactElement {
  const {t} = useTranslation();
  const call = () =>
    Linking.openURL('tel:911').catch(() => toast.error(t('help.call_failed')));
  return (
    <Card>
      <Column gap={1}>
        <Text variant="strong">{t('help.emergency_title')}</Text>
        <Text variant="meta" selectable>
          {position
            ? t('help.phone_at', {coordinates: formatCoordinates(position)})
            : t(problem ? 'help.phone_unknown' : 'help.phone_locating')}
        </Text>
      </Column>
      <Button
        compact
        kind="dangerOutline"
        icon="call-outline"
        label={t('help.call_emergency')}
        onPress={call}
      />
    </Card>
  );
}
