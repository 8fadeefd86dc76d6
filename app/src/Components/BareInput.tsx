import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type {ReactElement, Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {fonts} from '../constant/typography';
import {themedStyles, useTheme} from '../context/theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** Themed text entry with no frame. Inside a sheet it lifts the sheet over the keyboard. */
export default function BareInput({
  style,
  ...rest
}: BareInputProps): ReactElement {
  const {colors, dark} = useTheme();
  const inSheet = useBottomSheetInternal(true) !== null;
  const Input = (
    inSheet ? BottomSheetTextInput : TextInput
  ) as typeof TextInput;
  return (
    <Input
      placeholderTextColor={colors.secondary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...rest}
      style={[useStyles().input, style]}
    />
  );
}

const useStyles = themedStyles(({colors}) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    padding: 0,
    fontFamily: fonts.semiBold,
    fontSize: 16,
    color: colors.heading,
  },
}));
