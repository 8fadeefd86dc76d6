import type {ShownCode} from '@vms/core/counter/payView';
import {inGroupsOfFour, PAY_CODE_LIFE_MS} from '@vms/core/payCode';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Column from '../../../Components/Column';
import CountdownRing from '../../../Components/CountdownRing';
import HeroCard from '../../../Components/HeroCard';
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
    Math.max(224, Math.min(width - 88, height * 0.35, 300)),
  );
  // Scanners need four blank modules round the code's 21.
  const margin = Math.round((side * 4) / 29);

  return (
    <HeroCard style={styles.card}>
      <Text role="heading" variant="title" color="onHero" center>
        {t('pay.show')}
      </Text>
      {code ? (
        <>
          <View
            style={[
              styles.paper,
              {width: side, backgroundColor: colors.white},
            ]}>
            <View
              accessible
              role="img"
              aria-label={t('pay.code')}
              style={{padding: margin}}>
              <QRCode
                value={code.nonce}
                size={side - 2 * margin}
                color={colors.black}
                backgroundColor={colors.white}
              />
            </View>
            <Text
              testID="pay-code"
              variant={side < 260 ? 'strong' : 'heading'}
              color="black"
              center
              maxFontSizeMultiplier={1.1}
              style={styles.typed}>
              {inGroupsOfFour(code.nonce)}
            </Text>
          </View>
          <Row gap={10}>
            <CountdownRing
              onHero
              key={code.id}
              label={t('pay.seconds_left')}
              fullMs={PAY_CODE_LIFE_MS}
              leftMs={code.diesAt - steadyNow()}
            />
            <Text color="onHero" style={styles.caption}>
              {t('pay.renews')}
            </Text>
          </Row>
        </>
      ) : (
        <Column
          accessible
          role="progressbar"
          aria-label={t('pay.getting_code')}
          align="center"
          gap={GAP}>
          <Skeleton
            width={side}
            height={side + 40}
            corner={radius.hero}
            color="heroPanel"
          />
          <Skeleton width={170} height={44} corner={22} color="heroPanel" />
        </Column>
      )}
    </HeroCard>
  );
}

const GAP = 18;

const styles = StyleSheet.create({
  card: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GAP},
  paper: {borderRadius: radius.hero},
  typed: {letterSpacing: 0.8, paddingBottom: 16},
  caption: {flexShrink: 1},
});
