import type {ShopBalance} from '@vms/core/api/payouts';
import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Group from '../../../Components/Group';
import ListRow from '../../../Components/ListRow';
import Notice from '../../../Components/Notice';

export default function PayoutStanding({
  standing,
}: {
  standing: ShopBalance;
}): ReactElement {
  const {t} = useTranslation();
  const {bank_last4: last4} = standing;

  return (
    <>
      <Group>
        <ListRow
          icon="hourglass-outline"
          tone="warning"
          title={t('shop.held')}
          subtitle={t('shop.held_text')}
          value={formatMoney(standing.held_cents)}
        />
        <ListRow
          icon="cash-outline"
          tone="violet"
          title={t('shop.payable')}
          subtitle={t(
            standing.payable_cents < 0
              ? 'shop.negative_text'
              : 'shop.payable_text',
          )}
          value={formatMoney(standing.payable_cents)}
        />
        {standing.prepared_cents > 0 && (
          <ListRow
            icon="paper-plane-outline"
            title={t('shop.prepared')}
            subtitle={t('shop.prepared_text')}
            value={formatMoney(standing.prepared_cents)}
          />
        )}
        <ListRow
          icon="business-outline"
          tone="success"
          title={t('shop.sent')}
          subtitle={last4 ? t('shop.sent_text', {last4}) : undefined}
          value={formatMoney(standing.sent_cents)}
        />
        {standing.returned_cents > 0 && (
          <ListRow
            icon="return-up-back"
            tone="danger"
            title={t('shop.returned')}
            subtitle={t('shop.returned_row_text')}
            value={formatMoney(standing.returned_cents)}
          />
        )}
      </Group>
      {!last4 && (
        <Notice title={t('shop.no_bank')} text={t('shop.no_bank_text')} />
      )}
    </>
  );
}
