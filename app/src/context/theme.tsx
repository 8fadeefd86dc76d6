import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {darkTheme, lightTheme, type Theme} from '../constant/theme';

const CurrentTheme = createContext(lightTheme);

export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <CurrentTheme value={theme}>
      <StatusBar
        translucent
        backgroundColor="transparent"
        barStyle={theme.dark ? 'light-content' : 'dark-content'}
      />
      {children}
    </CurrentTheme>
  );
}

export function useTheme(): Theme {
  return useContext(CurrentTheme);
}

/** Makes a hook that gives a style sheet in the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const light = StyleSheet.create(describe(lightTheme));
  const dark = StyleSheet.create(describe(darkTheme));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
