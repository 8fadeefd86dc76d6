import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../constant/theme';
import {themedStyles} from '../context/theme';
import {useRefresh} from '../hooks/useRefresh';
import Header, {type HeaderProps} from './Header';
import OfflineBanner from './OfflineBanner';

interface Props extends Omit<HeaderProps, 'large'> {
  /** A tab's screen: a large title, no back button, and the tab bar below. */
  tab?: boolean;
  /** Replaces the standard header, which is drawn when there is a `title`. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False for content that fills the screen itself, such as a `PagedList` or a map. */
  scroll?: boolean;
  onRefresh?(): unknown;
  children: ReactNode;
}

export default function Screen({
  tab,
  header,
  footer,
  scroll = true,
  onRefresh,
  children,
  ...standard
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const refreshControl = useRefresh(onRefresh);
  const clearOfEdges = {
    paddingTop: insets.top,
    paddingBottom: tab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.page, clearOfEdges]}>
      {/* Android draws edge to edge, so it needs the padding as much as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {focused && <OfflineBanner />}
        {header ??
          (standard.title !== undefined && (
            <Header large={tab} {...standard} />
          ))}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    gap: space.gap,
    paddingHorizontal: space.gutter,
    paddingTop: 8,
    paddingBottom: space.section,
  },
  footer: {gap: 8, paddingHorizontal: space.gutter, paddingVertical: space.gap},
}));
