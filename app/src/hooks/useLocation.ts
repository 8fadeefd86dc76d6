import {useIsFocused} from '@react-navigation/native';
import {SECOND_MS} from '@vms/core/duration';
import {useEffect, useState} from 'react';
import {Linking, Platform} from 'react-native';
import {locate, type Coordinates, type Located} from '../service/location';
import {useForeground} from './useForeground';

export interface PhoneLocation {
  /** With no problem either, the phone is still looking. */
  position?: Coordinates;
  problem?: 'denied' | 'unavailable';
  /** Asks again. If the system will no longer ask, it opens the app's settings. */
  retry(): void;
}

const DENIED: Located = {problem: 'denied'};
const UNAVAILABLE: Located = {problem: 'unavailable'};
const PATIENCE_MS = 20 * SECOND_MS;
let wasDenied = false;
let firstAsking: Promise<unknown> | undefined;

async function ask(precise: boolean): Promise<Located> {
  const located = await locate({precise});
  wasDenied = 'problem' in located && located.problem === 'denied';
  return located;
}

/** Android would show its dialog at every try, so after a refusal only a tap asks again. */
export async function locateUnlessDenied(precise = true): Promise<Located> {
  if (!firstAsking) {
    const asking = ask(precise);
    firstAsking = asking;
    return asking;
  }
  // The dialog itself sends the app to the background and back, which asks again.
  await firstAsking;
  return wasDenied ? DENIED : ask(precise);
}

/** Where the phone is, found again whenever the screen comes into view, and at any interval given. */
export function useLocation({
  precise = true,
  everyMs,
}: {precise?: boolean; everyMs?: number} = {}): PhoneLocation {
  const [located, setLocated] = useState<Located>();
  const isFocused = useIsFocused();
  const isSeen = useForeground() && isFocused;

  useEffect(() => {
    if (!isSeen) return;
    const find = (): void => void locateUnlessDenied(precise).then(setLocated);
    find();
    const timer = everyMs ? setInterval(find, everyMs) : undefined;
    return () => clearInterval(timer);
  }, [isSeen, precise, everyMs]);

  // A browser waits for ever on a question that nobody answers.
  useEffect(() => {
    if (located) return;
    const timer = setTimeout(() => setLocated(UNAVAILABLE), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [located]);

  async function retry(): Promise<void> {
    setLocated(undefined);
    setLocated(await ask(precise));
    if (wasDenied && Platform.OS !== 'web') await Linking.openSettings();
  }

  return {
    ...(located && ('problem' in located ? located : {position: located})),
    retry: () => void retry(),
  };
}
