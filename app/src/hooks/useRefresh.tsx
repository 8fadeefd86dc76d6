import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useTheme} from '../context/theme';

/** A pull-to-refresh control that spins until `refresh` settles. */
export function useRefresh(
  refresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await Promise.allSettled([refresh?.()]);
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
    />
  );
}
