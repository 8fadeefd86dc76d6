import {cancelPayToken, paymentRefusals} from '@vms/core/api/payments';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, ActivityIndicator, StyleSheet} from 'react-native';
import Button from '../../../Components/Button';
import Column from '../../../Components/Column';
import IconDisc from '../../../Components/IconDisc';
import Row from '../../../Components/Row';
import Text from '../../../Components/Text';
import {useTheme} from '../../../context/theme';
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
  const {colors} = useTheme();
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
    <>
      <Column align="center" gap={16} style={styles.news}>
        <IconDisc icon="storefront-outline" size={88} />
        <Text role="heading" variant="title" center style={styles.words}>
          {title}
        </Text>
        <Row gap={8}>
          <ActivityIndicator aria-hidden color={colors.link} />
          <Text variant="rowTitle" color="link">
            {t('pay.waiting')}
          </Text>
        </Row>
        <Text color="secondary" center style={styles.words}>
          {t('pay.scanned_text')}
        </Text>
      </Column>
      <Button
        compact
        kind="secondary"
        label={t('pay.cancel')}
        busy={cancelling}
        onPress={cancel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  news: {flexGrow: 1, justifyContent: 'center'},
  words: {alignSelf: 'stretch'},
});
