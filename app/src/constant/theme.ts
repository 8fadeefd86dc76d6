/** A pastel ground and the ink that reads on it. */
export interface Tint {
  fill: string;
  ink: string;
}
export type Tone =
  'blue' | 'success' | 'warning' | 'danger' | 'violet' | 'neutral';

const sameInBoth = {
  onAction: '#FFFFFF',
  dangerFill: '#DC2626',
  warningFill: '#D97706',
  successFill: '#15803D',
  heroStart: '#1E3A8A',
  heroEnd: '#2563EB',
  onHero: '#FFFFFF',
  /** Panels and tracks on the hero card. It darkens, so white text keeps its contrast. */
  heroPanel: 'rgba(11, 19, 32, 0.28)',
  scrim: 'rgba(3, 7, 18, 0.6)',
  /** For what never changes with the theme, such as a QR code or a camera view. */
  black: '#000000',
  white: '#FFFFFF',
};

const lightColors = {
  ...sameInBoth,
  action: '#152D5E',
  link: '#2563EB',
  activeTab: '#152D5E',
  page: '#FFFFFF',
  card: '#FFFFFF',
  panel: '#F8FAFC',
  quiet: '#F1F5F9',
  border: '#E5E7EB',
  inputEdge: '#6B7280',
  heading: '#111827',
  body: '#374151',
  secondary: '#6B7280',
  success: '#166534',
  warning: '#92400E',
  danger: '#B91C1C',
  toast: '#1C1C1E',
};

export type ColorRole = keyof typeof lightColors;

export interface Theme {
  dark: boolean;
  colors: Record<ColorRole, string>;
  tints: Record<Tone, Tint>;
}

export const lightTheme: Theme = {
  dark: false,
  colors: lightColors,
  tints: {
    blue: {fill: '#EFF6FF', ink: '#1E3A8A'},
    success: {fill: '#DCFCE7', ink: '#166534'},
    warning: {fill: '#FEF3C7', ink: '#92400E'},
    danger: {fill: '#FEE2E2', ink: '#B91C1C'},
    violet: {fill: '#EDE9FE', ink: '#6D28D9'},
    neutral: {fill: '#F1F5F9', ink: '#475569'},
  },
};

export const darkTheme: Theme = {
  dark: true,
  colors: {
    ...sameInBoth,
    action: '#2563EB',
    link: '#60A5FA',
    activeTab: '#60A5FA',
    page: '#0B1320',
    card: '#1A2438',
    panel: '#1A2438',
    quiet: '#2E3B52',
    border: '#2E3B52',
    inputEdge: '#94A3B8',
    heading: '#FFFFFF',
    body: '#D1D5DB',
    secondary: '#94A3B8',
    success: '#34D399',
    warning: '#FBBF24',
    danger: '#FCA5A5',
    toast: '#2E3B52',
  },
  tints: {
    blue: {fill: '#1E3A8A', ink: '#BFDBFE'},
    success: {fill: '#064E3B', ink: '#34D399'},
    warning: {fill: '#78350F', ink: '#FBBF24'},
    danger: {fill: '#7F1D1D', ink: '#FCA5A5'},
    violet: {fill: '#4C1D95', ink: '#DDD6FE'},
    neutral: {fill: '#2E3B52', ink: '#D1D5DB'},
  },
};

export const space = {gutter: 16, card: 16, gap: 12, section: 24} as const;
export const radius = {
  tag: 8,
  input: 12,
  card: 16,
  hero: 20,
  sheet: 24,
  round: 999,
} as const;
export const MIN_TARGET = 44;
