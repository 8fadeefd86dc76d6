import type {Dispute} from '@vms/core/api/disputes';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import Card from '../../../Components/Card';
import Column from '../../../Components/Column';
import ConfirmDialog from '../../../Components/ConfirmDialog';
import IconDisc from '../../../Components/IconDisc';
import Row from '../../../Components/Row';
import Text from '../../../Components/Text';
import {useOffline} from '../../../hooks/useOffline';
import {usePaymentTimes} from '../../../hooks/usePaymentTimes';
import {useUser} from '../../../hooks/useUser';
import {errorMessage} from '../../../service/apiError';
import {useWithdrawDispute} from '../../../service/payments';
import {toast} from '../../../service/toast';

const LOOKS = {
  open: {icon: 'hourglass-outline', tone: 'danger'},
  refunded: {icon: 'arrow-undo-outline', tone: 'success'},
  rejected: {icon: 'close', tone: 'neutral'},
  withdrawn: {icon: 'remove', tone: 'neutral'},
} as const;

function Withdraw({disputeId}: {disputeId: string}): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const [asking, setAsking] = useState(false);
  const [withdraw, {isLoading}] = useWithdrawDispute();

  async function confirm(): Promise<void> {
    const {error} = await withdraw({params: {id: disputeId}});
    setAsking(false);
    if (error) toast.error(errorMessage(error));
  }

  return (
    <>
      <Button
        compact
        kind="secondary"
        label={t('receipt.withdraw')}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t('receipt.withdraw_title')}
          text={t('receipt.withdraw_text')}
          confirmLabel={t('receipt.withdraw_confirm')}
          cancelLabel={t('receipt.withdraw_keep')}
          busy={isLoading}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export default function DisputeCard({
  dispute,
}: {
  dispute: Dispute;
}): ReactElement {
  const {t} = useTranslation();
  const {role} = useUser();
  const times = usePaymentTimes();
  const {status} = dispute;

  return (
    <Card>
      <Row>
        <IconDisc {...LOOKS[status]} />
        <Column fill gap={1}>
          <Text variant="rowTitle">{t(`receipt.dispute_${status}`)}</Text>
          <Text variant="meta">
            {times.dateAndTime(dispute.closed_at ?? dispute.created_at)}
          </Text>
        </Column>
      </Row>
      <Text color="heading">
        {t('receipt.dispute_reason', {reason: dispute.reason})}
      </Text>
      {status === 'open' && (
        <Text variant="meta">{t(`receipt.dispute_open_${role}`)}</Text>
      )}
      {status === 'open' && role === 'driver' && (
        <Withdraw disputeId={dispute.id} />
      )}
    </Card>
  );
}
