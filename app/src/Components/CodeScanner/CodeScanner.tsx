import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Linking, StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  useCodeScanner,
} from 'react-native-vision-camera';
import {useCodeLatch, type CodeScannerProps} from './scanning';

export const openCameraSettings: (() => void) | undefined = () => {
  void Linking.openSettings();
};

/** Fills its parent with the back camera and reports the QR codes that it sees. */
export default function CodeScanner({
  active,
  torch,
  onCode,
  onCamera,
}: CodeScannerProps): ReactElement | null {
  const device = useCameraDevice('back');
  const {hasPermission, requestPermission} = useCameraPermission();
  const asked = useRef(false);
  const [answered, setAnswered] = useState(false);
  const report = useCodeLatch(onCode);
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: codes => report(codes[0]?.value),
  });

  useEffect(() => {
    if (hasPermission || asked.current) return;
    asked.current = true;
    void requestPermission().finally(() => setAnswered(true));
  }, [hasPermission, requestPermission]);

  useEffect(() => {
    if (!active) return;
    if (!hasPermission) onCamera({name: answered ? 'denied' : 'starting'});
    else if (!device) onCamera({name: 'unavailable'});
    else onCamera({name: 'on', hasTorch: device.hasTorch});
  }, [active, answered, device, hasPermission, onCamera]);

  if (!hasPermission || !device) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={active}
      torch={active && torch && device.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      onError={() => onCamera({name: 'unavailable'})}
    />
  );
}
