import {METRES_PER_MILE, travelled} from '@vms/core/roadside/distance';
import type {Position} from '@vms/core/roadside/distance';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import MapView, {Marker, type LatLng} from 'react-native-maps';
import {MAPS_API_KEY} from '../../constant/config';
import {radius} from '../../constant/theme';
import {useTheme} from '../../context/theme';
import {MAP_HEIGHT, type PinMapProps} from './pinMapProps';
import PinPad from './PinPad';

const toLatLng = ({lat, lon}: Position): LatLng => ({
  latitude: lat,
  longitude: lon,
});

function SystemMap({
  label,
  centre,
  reachMiles,
  pin,
  me,
  onMove,
}: PinMapProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const span =
    2 * (travelled(centre, reachMiles * METRES_PER_MILE, 0).lat - centre.lat);
  return (
    <View aria-label={label} style={styles.frame}>
      <MapView
        // A new place starts a new view; otherwise the person's own panning stays.
        key={`${centre.lat} ${centre.lon}`}
        style={StyleSheet.absoluteFill}
        initialRegion={{
          ...toLatLng(centre),
          latitudeDelta: span,
          longitudeDelta: span,
        }}
        toolbarEnabled={false}
        onPress={({nativeEvent: {coordinate}}) =>
          onMove?.({lat: coordinate.latitude, lon: coordinate.longitude})
        }>
        <Marker coordinate={toLatLng(pin)} pinColor={colors.dangerFill} />
        {me && (
          <Marker
            coordinate={toLatLng(me)}
            pinColor={colors.link}
            title={t('place.you')}
          />
        )}
      </MapView>
    </View>
  );
}

/** On Android, mounting the map with no key crashes the app. */
export default function PinMap(props: PinMapProps): ReactElement {
  const canShowMap = Platform.OS !== 'android' || MAPS_API_KEY !== '';
  return canShowMap ? <SystemMap {...props} /> : <PinPad {...props} />;
}

const styles = StyleSheet.create({
  frame: {height: MAP_HEIGHT, borderRadius: radius.card, overflow: 'hidden'},
});
