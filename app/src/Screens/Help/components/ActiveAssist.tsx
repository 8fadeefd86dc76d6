import type {Assist} from '@vms/core/api/roadside';
import {MOVE_EVERY_MS} from '@vms/core/roadside/movement';
import {milesBetween} from '@vms/core/roadside/distance';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../Components/Card';
import Divider from '../../../Components/Divider';
import PinMap from '../../../Components/PinMap/PinMap';
import Screen from '../../../Components/Screen';
import {useLocation} from '../../../hooks/useLocation';
import AssistActions from './AssistActions';
import AssistDetails from './AssistDetails';
import OtherDriver from './OtherDriver';
import Stages from './Stages';

export default function ActiveAssist({assist}: {assist: Assist}): ReactElement {
  const {t} = useTranslation();
  const {position: me} = useLocation({everyMs: MOVE_EVERY_MS});
  const {lat, lon, requester_name: name} = assist;
  const spot = lat !== undefined && lon !== undefined && {lat, lon};
  return (
    <Screen
      title={t('help.active_assist')}
      footer={<AssistActions assist={assist} />}>
      {spot && (
        <PinMap
          label={t('help.assist_map', {name})}
          centre={spot}
          reachMiles={Math.max(1, Math.ceil(me ? milesBetween(me, spot) : 0))}
          pin={spot}
          me={me}
        />
      )}
      <Card>
        <OtherDriver assist={assist} />
        <Divider />
        <Stages state={assist.state} />
      </Card>
      <AssistDetails assist={assist} />
    </Screen>
  );
}
