import type {ShownCode} from '@vms/core/counter/payView';
import {inGroupsOfFour, PAY_CODE_LIFE_MS} from '@vms/core/payCode';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Column from '../../../Components/Column';
import CountdownRing from '../../../Components/CountdownRing';
import Row from '../../../Components/Row';
import Skeleton from '../../../Components/Skeleton';
import Text from '../../../Components/Text';
import {radius} from '../../../constant/theme';
import {useTheme} from '../../../context/theme';
import {steadyNow} from '../../../lib/steadyNow';

export default function CodePanel({code}: {code?: ShownCode}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const side = Math.round(
    Math.max(180, Math.min(width - 88, height * 0.35, 320)),
  );
  // Scanners need four blank modules round the code's 21.
  const margin = Math.round((side * 4) / 29);

  return (
    <Column align="center" style={styles.panel}>
      <Text role="heading" variant="title" center>
        {t('pay.show')}
      </Text>
      {code ? (
        <>
          <View
            accessible
            role="img"
            aria-label={t('pay.code')}
            style={[
              styles.paper,
              {padding: margin, backgroundColor: colors.white},
            ]}>
            <QRCode
              value={code.nonce}
              size={side - 2 * margin}
              color={colors.black}
              backgroundColor={colors.white}
            />
          </View>
          <Text testID="pay-code" variant="heading" center style={styles.typed}>
            {inGroupsOfFour(code.nonce)}
          </Text>
          <Row gap={10}>
            <CountdownRing
              key={code.id}
              label={t('pay.seconds_left')}
              fullMs={PAY_CODE_LIFE_MS}
              leftMs={code.diesAt - steadyNow()}
            />
            <Text variant="meta" style={styles.caption}>
              {t('pay.renews')}
            </Text>
          </Row>
        </>
      ) : (
        <Column
          accessible
          role="progressbar"
          aria-label={t('pay.getting_code')}
          align="center">
          <Skeleton width={side} height={side} corner={radius.hero} />
          <Skeleton width={210} height={25} />
          <Skeleton width={170} height={44} corner={22} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {flexGrow: 1, justifyContent: 'center', paddingVertical: 4},
  paper: {borderRadius: radius.hero},
  typed: {letterSpacing: 1.5},
  caption: {flexShrink: 1},
});
