import type {TextStyle} from 'react-native';
import type {ColorRole} from './theme';

/** Each weight is its own family: Android finds it by file name, iOS by PostScript name. */
export const fonts = {
  medium: 'Urbanist-Medium',
  semiBold: 'Urbanist-SemiBold',
  bold: 'Urbanist-Bold',
  extraBold: 'Urbanist-ExtraBold',
} as const;

interface TypeRole {
  style: TextStyle;
  color: ColorRole;
  /** How far the phone's text-size setting may enlarge it. */
  maxScale: number;
}

function role(
  fontSize: number,
  fontFamily: string,
  color: ColorRole,
  more?: TextStyle,
): TypeRole {
  const lineHeight = Math.round(fontSize * (fontSize > 20 ? 1.2 : 1.4));
  // Big type is legible already, and grown further it breaks amounts across lines.
  const maxScale = fontSize > 20 ? 1.3 : 2;
  return {style: {fontSize, fontFamily, lineHeight, ...more}, color, maxScale};
}

export const typography = {
  balance: role(36, fonts.extraBold, 'heading'),
  figure: role(32, fonts.extraBold, 'heading'),
  headline: role(26, fonts.extraBold, 'heading'),
  title: role(22, fonts.extraBold, 'heading'),
  heading: role(18, fonts.bold, 'heading'),
  strong: role(16, fonts.bold, 'heading'),
  rowTitle: role(15, fonts.bold, 'heading'),
  label: role(14, fonts.bold, 'heading'),
  body: role(14, fonts.medium, 'body', {letterSpacing: 0.2}),
  meta: role(13, fonts.medium, 'secondary', {letterSpacing: 0.2}),
  caption: role(12, fonts.semiBold, 'secondary', {letterSpacing: 0.2}),
  overline: role(12, fonts.bold, 'secondary', {
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  }),
  tag: role(11, fonts.bold, 'secondary', {letterSpacing: 0.3}),
};

export type TextVariant = keyof typeof typography;
