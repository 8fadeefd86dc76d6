import {cancelPayToken, paymentRefusals} from '@vms/core/api/payments';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import Button from '../../../Components/Button';
import ResultPage from '../../../Components/ResultPage';
import {errorMessage, refusalOf} from '../../../service/apiError';
import {haptics} from '../../../service/haptics';
import {callApi} from '../../../service/http';
import {toast} from '../../../service/toast';

interface Props {
  codeId: string;
  shop: string;
  onCancelled(): void;
}

export default function ScannedPanel({
  codeId,
  shop,
  onCancelled,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [cancelling, setCancelling] = useState(false);
  const title = t('pay.scanned', {shop});

  useEffect(() => {
    haptics.select();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  async function cancel(): Promise<void> {
    setCancelling(true);
    try {
      await callApi(cancelPayToken, {params: {id: codeId}});
      toast.info(t('pay.cancelled'));
      onCancelled();
    } catch (error) {
      const paid = refusalOf(error)?.code === paymentRefusals.token_used.code;
      toast.error(paid ? t('pay.too_late') : errorMessage(error));
      setCancelling(false);
    }
  }

  return (
    <ResultPage
      outcome="waiting"
      icon="storefront-outline"
      title={title}
      text={t('pay.scanned_text')}>
      <Button
        compact
        kind="secondary"
        label={t('pay.cancel')}
        busy={cancelling}
        onPress={cancel}
      />
    </ResultPage>
  );
}
