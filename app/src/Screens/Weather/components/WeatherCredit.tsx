import type {Forecast} from '@vms/core/api/weather';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';
import Text from '../../../Components/Text';
import Touchable from '../../../Components/Touchable';

/** The data's licence asks for this link wherever the data is shown. */
export default function WeatherCredit({
  forecast,
}: {
  forecast: Forecast;
}): ReactElement | null {
  const {t} = useTranslation();
  if (forecast.is_sample) return null;
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL('https://open-meteo.com/')}
      style={styles.link}>
      <Text variant="caption" color="link">
        {t('weather.credit')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginVertical: -12,
  },
});
