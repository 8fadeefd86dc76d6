import {useNavigation} from '@react-navigation/native';
import type {Blocker} from '@vms/core/api/deletion';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../Components/Notice';

export default function BlockerNotice({
  blocker: {kind, message, payment_id = ''},
}: {
  blocker: Blocker;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const waysOut: Record<Blocker['kind'], () => void> = {
    open_dispute: () => navigation.navigate('Receipt', {paymentId: payment_id}),
    active_assist: () =>
      navigation.navigate('Tabs', {screen: 'Help'}, {pop: true}),
    not_paid_out: () => navigation.navigate('Payouts'),
  };
  return (
    <Notice
      tone="warning"
      title={t(`deletion.${kind}_title`)}
      text={message}
      action={{label: t(`deletion.${kind}_action`), onPress: waysOut[kind]}}
    />
  );
}
