import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';
import Button from '../../../Components/Button';
import Column from '../../../Components/Column';
import IconButton from '../../../Components/IconButton';
import OfflineBanner from '../../../Components/OfflineBanner';
import Row from '../../../Components/Row';
import Text from '../../../Components/Text';
import {darkTheme, MIN_TARGET, radius, space} from '../../../constant/theme';
import {themedStyles, useTheme} from '../../../context/theme';

const CORNERS =
  'M2 22V12A10 10 0 0 1 12 2h10M78 2h10a10 10 0 0 1 10 10v10M98 78v10a10 10 0 0 1-10 10H78M22 98H12A10 10 0 0 1 2 88V78';

interface Props {
  hint: string;
  busy: boolean;
  torch?: {on: boolean; toggle(): void};
  notice?: ReactNode;
  onType(): void;
}

/** The controls that lie over the camera's picture. */
export default function Viewfinder({
  hint,
  busy,
  torch,
  notice,
  onType,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <>
      <StatusBar barStyle="light-content" />
      <View style={[styles.band, {paddingTop: insets.top}]}>
        <OfflineBanner />
        <Row style={styles.top}>
          <IconButton
            plain
            icon="close"
            color="white"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
          <Text
            role="heading"
            variant="heading"
            color="white"
            center
            style={styles.title}>
            {t('scan.title')}
          </Text>
          {torch ? (
            <IconButton
              plain
              icon={torch.on ? 'flashlight' : 'flashlight-outline'}
              color="white"
              label={t(torch.on ? 'scan.torch_off' : 'scan.torch_on')}
              onPress={torch.toggle}
            />
          ) : (
            <View style={styles.spacer} />
          )}
        </Row>
      </View>
      <View style={styles.aim}>
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS}
            fill="none"
            stroke={darkTheme.colors.success}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Column
        gap={16}
        style={[
          styles.band,
          styles.dock,
          {paddingBottom: insets.bottom + space.gutter},
        ]}>
        {notice ?? (
          <Row gap={8} aria-live="polite" style={styles.hint}>
            {busy && <ActivityIndicator aria-hidden color={colors.white} />}
            <Text variant="rowTitle" color="white" center style={styles.shrink}>
              {hint}
            </Text>
          </Row>
        )}
        <Button
          kind="onHero"
          icon="keypad-outline"
          label={t('scan.type_code')}
          onPress={onType}
        />
      </Column>
    </>
  );
}

const useStyles = themedStyles(({colors}) => ({
  band: {paddingHorizontal: space.gutter, backgroundColor: colors.scrim},
  top: {paddingVertical: 10},
  title: {flex: 1},
  spacer: {width: MIN_TARGET},
  aim: {
    flex: 1,
    alignSelf: 'center',
    width: '72%',
    maxWidth: 320,
    paddingVertical: space.gutter,
  },
  dock: {
    paddingTop: 20,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  hint: {justifyContent: 'center'},
  shrink: {flexShrink: 1},
}));
