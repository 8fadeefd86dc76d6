import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Group from '../../Components/Group';
import ListRow from '../../Components/ListRow';
import Notice from '../../Components/Notice';
import Row from '../../Components/Row';
import TestMoneyLabel from '../../Components/TestMoneyLabel';
import ProveEmailSheet from '../Auth/components/ProveEmailSheet';
import StepFrame, {type StepProps} from '../Onboarding/StepFrame';
import {useCardSetup} from './useCardSetup';

export default function CardStep({step}: StepProps): ReactElement {
  const {t} = useTranslation();
  const {card, progress, opening, disabled, open, proof} = useCardSetup();
  const add = {
    label: t('wallet.add_card'),
    busy: opening,
    disabled,
    onPress: open,
  };
  const goOn = {label: t('auth.continue'), onPress: step.finish};

  return (
    <StepFrame
      step={step}
      icon="card-outline"
      title={t('wallet.card_step_title')}
      text={t('wallet.card_step_text')}
      complete={card !== undefined}
      action={card ? goOn : add}>
      {card ? (
        <Notice tone="success" title={t('wallet.card_use')} text={card} />
      ) : (
        progress && <Notice text={progress} />
      )}
      <Group>
        <ListRow
          icon="shield-checkmark-outline"
          tone="success"
          title={t('wallet.card_step_charge')}
          subtitle={t('wallet.card_step_charge_text')}
        />
        <ListRow
          icon="qr-code-outline"
          tone="violet"
          title={t('wallet.card_step_private')}
          subtitle={t('wallet.card_step_private_text')}
        />
      </Group>
      <Row>
        <TestMoneyLabel />
      </Row>
      {proof && <ProveEmailSheet {...proof} />}
    </StepFrame>
  );
}
