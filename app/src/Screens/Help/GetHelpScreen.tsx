import {requestAssist, type HelperCountQuery} from '@vms/core/api/roadside';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../Components/Button';
import FormFailure from '../../Components/FormFailure';
import LeaveGuard from '../../Components/LeaveGuard';
import Notice from '../../Components/Notice';
import Screen from '../../Components/Screen';
import Text from '../../Components/Text';
import TextField from '../../Components/TextField';
import {fieldError, useForm} from '../../hooks/useForm';
import {useLocation} from '../../hooks/useLocation';
import {useOffline} from '../../hooks/useOffline';
import {usePollWhileSeen} from '../../hooks/usePollWhileSeen';
import type {ScreenProps} from '../../Navigations/routes';
import {askForHelp, useHelperCount} from '../../service/roadside';
import Call911 from './components/Call911';
import HelpersNearby from './components/HelpersNearby';
import ProblemPicker, {type Problem} from './components/ProblemPicker';
import SpotPicker from './components/SpotPicker';
import {spotAt, type Spot} from './spot';

const BLANK: Problem & {note: string} = {
  problem_type: '',
  tow_strap: false,
  note: '',
};

function HelperCount({query}: {query: HelperCountQuery}): ReactElement {
  const {t} = useTranslation();
  // The last count stays up while the next loads, so the form does not jump under a finger.
  const {data, error} = useHelperCount({query}, usePollWhileSeen());
  if (data && !error) return <HelpersNearby count={data.count} />;
  return (
    <Notice
      tone="neutral"
      text={t(error ? 'help.count_failed' : 'help.count_loading')}
    />
  );
}

export default function GetHelpScreen({
  navigation,
}: ScreenProps<'GetHelp'>): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const location = useLocation();
  const [chosenSpot, setChosenSpot] = useState<Spot>();
  const spot =
    chosenSpot ?? (location.position && spotAt(location.position, false));

  const form = useForm({
    initialValues: BLANK,
    schema: requestAssist.body,
    messages: {problem_type: t('help.problem_missing')},
    toBody: ({tow_strap, ...fields}) => ({
      ...fields,
      ...spot?.pin,
      needs: tow_strap ? ['tow_strap'] : undefined,
    }),
    async onSubmit(body) {
      if (spot?.isConfirmed)
        navigation.replace('Assist', {assistId: (await askForHelp(body)).id});
    },
  });
  const {problem_type, tow_strap, note} = form.values;
  const problemError = fieldError(form, 'problem_type');
  const spotError =
    form.submitCount > 0 && !spot?.isConfirmed
      ? t(spot ? 'help.pin_unconfirmed' : 'help.pin_missing')
      : undefined;

  const footer = (
    <>
      <FormFailure form={form} />
      {/* The field at fault may be scrolled out of view. */}
      {(problemError || spotError) && (
        <Text aria-hidden variant="meta" color="danger" center>
          {problemError ?? spotError}
        </Text>
      )}
      <Button
        label={t('help.ask')}
        disabled={offline}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen title={t('help.get_help')} footer={footer}>
      <Call911 location={location} />
      {offline && (
        <Notice
          tone="danger"
          title={t('help.offline_title')}
          text={t('help.offline_text')}
        />
      )}
      {!offline && spot && (
        <HelperCount
          query={{
            ...spot.pin,
            problem_type: problem_type || undefined,
            tow_strap,
          }}
        />
      )}
      <ProblemPicker
        value={form.values}
        error={problemError}
        onChange={change => form.setValues({...form.values, ...change})}
      />
      <SpotPicker
        location={location}
        spot={spot}
        error={spotError}
        onChange={setChosenSpot}
      />
      <TextField
        form={form}
        name="note"
        label={t('help.note')}
        hint={t('help.note_hint')}
        multiline
      />
      <LeaveGuard form={{...form, dirty: note.trim() !== '' || !!chosenSpot}} />
    </Screen>
  );
}
