import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../../../Components/Card';
import Column from '../../../Components/Column';
import ListRow from '../../../Components/ListRow';
import SkeletonRows from '../../../Components/SkeletonRows';
import Text from '../../../Components/Text';
import {formatWhen} from '../../../lib/dates';
import {measure, placeName, skyIcon, skyName} from '../labels';
import {useLocalWeather} from '../useLocalWeather';
import WeatherCredit from './WeatherCredit';
import WeatherFlags from './WeatherFlags';

export default function WeatherCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {shown, trouble} = useLocalWeather();
  const open = () => navigation.navigate('Weather');

  if (!shown) {
    if (!trouble) return <SkeletonRows count={1} />;
    return (
      <Card flush>
        <ListRow
          icon="partly-sunny-outline"
          tone="neutral"
          title={t(
            trouble === 'no_place' ? 'weather.no_place' : 'weather.unavailable',
          )}
          subtitle={t(`weather.${trouble}_text`)}
          onPress={open}
        />
      </Card>
    );
  }

  const {weather} = shown;
  const {sky, temperature_f} = weather.current;
  return (
    <Card flush>
      <ListRow
        icon={skyIcon(sky)}
        title={[measure('fahrenheit', temperature_f), skyName(sky)]
          .filter(Boolean)
          .join(' · ')}
        subtitle={placeName(shown)}
        onPress={open}
      />
      <Column style={styles.below}>
        <WeatherFlags forecast={weather} most={2} />
        <Text variant="caption" color={trouble ? 'warning' : undefined}>
          {t(trouble ? 'weather.saved' : 'weather.updated', {
            when: formatWhen(weather.fetched_at),
          })}
        </Text>
        <WeatherCredit forecast={weather} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  below: {paddingHorizontal: 14, paddingBottom: 14},
});
