import {useNavigation} from '@react-navigation/native';
import type {Assist} from '@vms/core/api/roadside';
import {canTake} from '@vms/core/roadside/states';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import ConfirmDialog from '../../../Components/ConfirmDialog';
import Notice from '../../../Components/Notice';
import {useOffline} from '../../../hooks/useOffline';
import {toast} from '../../../service/toast';
import {useAssistStep} from '../useAssistStep';

/** The next step that this party may take, and their way out. */
export default function AssistActions({
  assist: {id, party, state},
}: {
  assist: Assist;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const {pending, take} = useAssistStep(id);
  const [isLeaving, setIsLeaving] = useState(false);
  const next = (['arrive', 'resolve'] as const).find(step =>
    canTake(step, party, state),
  );
  const wayOut = party === 'helper' ? 'withdraw' : 'cancel';

  async function leave(): Promise<void> {
    const hasLeft = await take(wayOut);
    setIsLeaving(false);
    if (!hasLeft || wayOut !== 'withdraw') return;
    toast.info(t('help.withdrawn'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      {offline && <Notice tone="danger" text={t('help.assist_offline')} />}
      {next && (
        <Button
          label={t(`help.${next}`)}
          disabled={offline}
          busy={pending === next}
          onPress={() => take(next)}
        />
      )}
      <Button
        compact
        kind="dangerOutline"
        label={t(`help.${wayOut}`)}
        disabled={offline || !!pending}
        onPress={() => setIsLeaving(true)}
      />
      {isLeaving && (
        <ConfirmDialog
          destructive
          title={t(`help.${wayOut}_title`)}
          text={t(`help.${wayOut}_text`)}
          confirmLabel={t(`help.${wayOut}`)}
          cancelLabel={t(`help.${wayOut}_not`)}
          busy={pending === wayOut}
          onConfirm={leave}
          onCancel={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}
