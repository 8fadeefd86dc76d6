import type {HelperChoices} from '@vms/core/api/roadside';
import {EQUIPMENT, type Equipment} from '@vms/core/roadside/matching';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ChoiceRow from '../../Components/ChoiceRow';
import Group from '../../Components/Group';
import Loaded from '../../Components/Loaded';
import LocationNotice from '../../Components/LocationNotice';
import Notice from '../../Components/Notice';
import Screen from '../../Components/Screen';
import SectionTitle from '../../Components/SectionTitle';
import SwitchRow from '../../Components/SwitchRow';
import {useLocation} from '../../hooks/useLocation';
import {useOffline} from '../../hooks/useOffline';
import {errorMessage} from '../../service/apiError';
import {saveHelperChoices, useHelperProfile} from '../../service/roadside';
import {toast} from '../../service/toast';
import AlertPermission from '../Reminders/components/AlertPermission';

/** Shows each change at once and saves them in order. After a failure, what is saved shows again. */
function useChoices(
  saved: HelperChoices,
): [HelperChoices, (change: Partial<HelperChoices>) => void] {
  const [unsaved, setUnsaved] = useState<HelperChoices>();
  const saving = useRef(Promise.resolve());
  const {opted_in, available, equipment} = unsaved ?? saved;
  const choices = {opted_in, available, equipment};

  function choose(change: Partial<HelperChoices>): void {
    const next = {...choices, ...change};
    setUnsaved(next);
    saving.current = saving.current
      .then(() => saveHelperChoices(next))
      .catch((error: unknown) => toast.error(errorMessage(error)))
      .finally(() =>
        setUnsaved(latest => (latest === next ? undefined : latest)),
      );
  }
  return [choices, choose];
}

function Choices({saved}: {saved: HelperChoices}): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const location = useLocation();
  const [{opted_in, available, equipment}, choose] = useChoices(saved);
  const toggled = (item: Equipment): Equipment[] =>
    EQUIPMENT.filter(each => equipment.includes(each) !== (each === item));

  return (
    <>
      {offline && <Notice tone="danger" text={t('help.settings_offline')} />}
      <Notice
        title={t('help.keep_open_title')}
        text={t('help.keep_open_text')}
      />
      <Group>
        <SwitchRow
          icon="people-outline"
          title={t('help.opt_in')}
          subtitle={t('help.opt_in_hint')}
          value={opted_in}
          disabled={offline}
          onChange={isIn => choose({opted_in: isIn, available: false})}
        />
        <SwitchRow
          icon="radio-outline"
          title={t('help.available')}
          subtitle={t('help.available_hint')}
          value={available}
          disabled={offline || !opted_in}
          onChange={isFree => choose({available: isFree})}
        />
      </Group>
      {opted_in && (
        <LocationNotice location={location} text={t('help.needs_location')} />
      )}
      {available && <AlertPermission />}
      <SectionTitle title={t('help.equipment')} />
      {EQUIPMENT.map(item => (
        <ChoiceRow
          key={item}
          multiple
          title={t(`help.kit_${item}`)}
          selected={equipment.includes(item)}
          disabled={offline}
          onPress={() => choose({equipment: toggled(item)})}
        />
      ))}
    </>
  );
}

export default function HelperSettingsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('help.settings')}>
      <Loaded query={useHelperProfile()}>
        {saved => <Choices saved={saved} />}
      </Loaded>
    </Screen>
  );
}
