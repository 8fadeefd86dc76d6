import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius} from '../constant/theme';
import {themedStyles} from '../context/theme';
import Column from './Column';
import DiscardDialog from './DiscardDialog';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Row from './Row';
import Text from './Text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** It has risen into place. Focusing a field any earlier scrolls the sheet out of line. */
  onOpened?(): void;
  /** Typed text would be lost, so closing asks first. */
  dirty?: boolean;
  children: ReactNode;
}

const SLIDE = {duration: 250};
/** No open sheet is shorter than its handle and title. */
const LEAST_HEIGHT = 80;

// The library's own background and handle announce themselves as sliders.
function Background({style}: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

export default function Sheet({
  title,
  subtitle,
  onClose,
  onOpened,
  dirty = false,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const dismiss = (): void => (dirty ? setAsking(true) : onClose());

  // A size change that meets the end of a slide can leave the sheet at its old place.
  const sheet = useRef<BottomSheet>(null);
  const windowHeight = useWindowDimensions().height;
  const [contentHeight, setContentHeight] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (!Keyboard.isVisible()) sheet.current?.snapToIndex(0);
    }, 2 * SLIDE.duration);
    return () => clearTimeout(timer);
  }, [windowHeight, contentHeight]);

  // The library also reports "closed" when the content resizes as it moves. Only a sheet that is down has been closed.
  const topInset = insets.top + 16;
  function onSettled(index: number, top: number): void {
    if (index === 0) onOpened?.();
    else if (!dirty && windowHeight - topInset - top < LEAST_HEIGHT) onClose();
    else sheet.current?.snapToIndex(0);
  }

  return (
    <Overlay label={title} onDismiss={dismiss}>
      <BottomSheet
        ref={sheet}
        animationConfigs={SLIDE}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        topInset={topInset}
        enablePanDownToClose={!dirty}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        backgroundComponent={Background}
        handleComponent={Handle}
        onChange={onSettled}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Column
            gap={16}
            onLayout={event =>
              setContentHeight(event.nativeEvent.layout.height)
            }
            style={[styles.content, {paddingBottom: insets.bottom + 20}]}>
            <Column gap={2}>
              <Row align="flex-start">
                <Text role="heading" variant="title" style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  onPress={dismiss}
                />
              </Row>
              {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
            </Column>
            {children}
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
      {asking && (
        <DiscardDialog
          onKeep={() => setAsking(false)}
          onDiscard={() => {
            setAsking(false);
            onClose();
          }}
        />
      )}
    </Overlay>
  );
}

const useStyles = themedStyles(({colors}) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  content: {paddingHorizontal: 20},
  title: {flex: 1, paddingTop: 8},
}));
