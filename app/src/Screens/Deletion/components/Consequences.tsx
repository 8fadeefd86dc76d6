import type {DeletionPreview} from '@vms/core/api/deletion';
import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../Components/Card';
import Column from '../../../Components/Column';
import Group from '../../../Components/Group';
import ListRow from '../../../Components/ListRow';
import Row from '../../../Components/Row';
import TestMoneyLabel from '../../../Components/TestMoneyLabel';
import Text from '../../../Components/Text';
import {useUser} from '../../../hooks/useUser';

export default function Consequences({
  preview: {refund_cents, undecided_cents},
}: {
  preview: DeletionPreview;
}): ReactElement {
  const {t} = useTranslation();
  const {role} = useUser();
  return (
    <>
      {refund_cents + undecided_cents > 0 && (
        <Card>
          <Column gap={4}>
            <Row spread wrap>
              <Text variant="label">{t('deletion.refund_title')}</Text>
              <TestMoneyLabel />
            </Row>
            <Text variant="figure">{formatMoney(refund_cents)}</Text>
            <Text color="secondary">{t('deletion.refund_text')}</Text>
            {undecided_cents > 0 && (
              <Text color="secondary">
                {t('deletion.refund_undecided', {
                  amount: formatMoney(undecided_cents),
                })}
              </Text>
            )}
          </Column>
        </Card>
      )}
      <Group title={t('deletion.what_happens')}>
        <ListRow
          compact
          icon="trash-outline"
          title={t('deletion.erased_title')}
          subtitle={t(`deletion.erased_${role}`)}
        />
        <ListRow
          compact
          icon="receipt-outline"
          title={t('deletion.kept_title')}
          subtitle={t(`deletion.kept_${role}`)}
        />
        <ListRow
          compact
          icon="mail-outline"
          title={t('deletion.email_title')}
          subtitle={t('deletion.email_text')}
        />
      </Group>
    </>
  );
}
