import {useFocusEffect} from '@react-navigation/native';
import {deletionRefusals} from '@vms/core/api/deletion';
import {formatMoney} from '@vms/core/money';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../Components/Button';
import ConfirmDialog from '../../Components/ConfirmDialog';
import Loaded from '../../Components/Loaded';
import Notice from '../../Components/Notice';
import Screen from '../../Components/Screen';
import Text from '../../Components/Text';
import {useOffline} from '../../hooks/useOffline';
import {useAppSelector} from '../../redux/hooks';
import {errorMessage, isUnanswered, refusalOf} from '../../service/apiError';
import {
  deleteMyData,
  refreshPreview,
  useDeletionPreview,
} from '../../service/deletion';
import BlockerNotice from './components/BlockerNotice';
import Consequences from './components/Consequences';

function Failure({
  error,
  isChecking,
}: {
  error: unknown;
  isChecking: boolean;
}): ReactElement | null {
  const {t} = useTranslation();
  // The refreshed preview explains a blocker.
  if (refusalOf(error)?.code === deletionRefusals.deletion_blocked.code)
    return null;
  if (!isUnanswered(error))
    return <Notice tone="danger" text={errorMessage(error)} />;
  return isChecking ? (
    <Notice
      title={t('deletion.checking_title')}
      text={t('deletion.checking_text')}
    />
  ) : (
    <Notice tone="warning" text={t('deletion.not_deleted')} />
  );
}

export default function DeleteDataScreen(): ReactElement {
  const {t} = useTranslation();
  const preview = useDeletionPreview();
  const offline = useOffline();
  const isSending = useAppSelector(state => state.deletionAttempt.isSending);
  const [asking, setAsking] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  useFocusEffect(refreshPreview);

  const {blockers, refund_cents = 0} = preview.currentData ?? {};
  const isBlocked = blockers?.length !== 0;

  function confirm(): void {
    setFailure(undefined);
    deleteMyData().catch((error: unknown) => {
      setAsking(false);
      setFailure(error);
    });
  }

  return (
    <Screen
      title={t('deletion.title')}
      onRefresh={preview.refetch}
      footer={
        <>
          {failure !== undefined && (
            <Failure
              error={failure}
              isChecking={offline || preview.isFetching || preview.isError}
            />
          )}
          <Button
            kind="danger"
            label={t('deletion.title')}
            disabled={isBlocked || offline}
            onPress={() => setAsking(true)}
          />
        </>
      }>
      <Loaded query={preview}>
        {data => (
          <>
            <Text>{t(isBlocked ? 'deletion.blocked' : 'deletion.intro')}</Text>
            {data.blockers.map(blocker => (
              <BlockerNotice key={blocker.message} blocker={blocker} />
            ))}
            <Consequences preview={data} />
          </>
        )}
      </Loaded>
      {asking && (
        <ConfirmDialog
          destructive
          icon="trash-outline"
          title={t('deletion.confirm_title')}
          text={t(
            refund_cents > 0 ? 'deletion.confirm_refund' : 'deletion.confirm',
            {amount: formatMoney(refund_cents)},
          )}
          confirmLabel={t('deletion.confirm_action')}
          cancelLabel={t('deletion.keep')}
          busy={isSending}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
