import type {DeletionOutcome} from '@vms/core/api/deletion';
import {formatMoney} from '@vms/core/money';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Column from '../../../Components/Column';
import Pill from '../../../Components/Pill';
import Row from '../../../Components/Row';
import Slip, {SlipLine, SlipRule} from '../../../Components/Slip';
import Text from '../../../Components/Text';

const FIGURES = [
  'owed',
  'on_its_way',
  'undecided',
  'refunded',
  'settled',
] as const;

export default function MoneyOutcome({
  outcome,
}: {
  outcome: DeletionOutcome;
}): ReactElement | null {
  const {t} = useTranslation();
  const figures = FIGURES.filter(figure => outcome[`${figure}_cents`] > 0);
  if (figures.length === 0) return null;
  return (
    <Slip>
      {outcome.test_money && (
        <Row>
          <Pill tone="warning" icon="flask" label={t('common.test_money')} />
        </Row>
      )}
      {figures.map(figure => (
        <Fragment key={figure}>
          <Column gap={2}>
            <SlipLine
              total
              testID={figure}
              label={t(`deletion.${figure}_label`)}
              value={formatMoney(outcome[`${figure}_cents`])}
            />
            <Text variant="meta">{t(`deletion.${figure}_text`)}</Text>
          </Column>
          <SlipRule />
        </Fragment>
      ))}
      <Text selectable variant="meta">
        {t('deletion.reference', {reference: outcome.reference})}
      </Text>
    </Slip>
  );
}
