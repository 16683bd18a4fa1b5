export const colors = {
  brand: '#4900FF',
  brandTint: '#EBE3FF',
  action: '#4960FF',
  actionTint: '#ECEEFF',
  /** `action`, darkened to a contrast of 4.5 on `actionTint`. */
  actionText: '#3B4FE4',

  heading: '#010D37',
  body: '#1F2020',
  secondary: '#626363',
  muted: '#8B8C8C',

  white: '#FFFFFF',
  surface: '#FFFFFF',
  sunken: '#F9FAFA',
  track: '#F3F4F4',
  border: '#E7E9E9',
  borderStrong: '#D8D9D9',
  transparent: 'transparent',

  success: '#1E7A50',
  successTint: '#E1F8EA',
  warning: '#8F5000',
  warningTint: '#FFEFD2',
  error: '#D11018',
  errorTint: '#FFEBE8',

  onBrand: '#FFFFFF',
  onBrandSecondary: '#DBCFFF',
  onBrandFill: 'rgba(255, 255, 255, 0.14)',
  onBrandBorder: 'rgba(255, 255, 255, 0.3)',

  /** Controls and labels drawn over a scene or a cover image. */
  worldControl: 'rgba(1, 13, 55, 0.88)',
  worldLabel: 'rgba(1, 13, 55, 0.68)',
  onWorldSecondary: '#D5D9EA',
  onWorldDisabled: '#6B7391',
  onWorldError: '#FF6B6B',
  backdrop: 'rgba(1, 13, 55, 0.45)',
};

/** Foreground and background pairs of Badge, IconTile and Banner. */
export const tones = {
  action: { foreground: colors.actionText, background: colors.actionTint },
  brand: { foreground: colors.brand, background: colors.brandTint },
  success: { foreground: colors.success, background: colors.successTint },
  warning: { foreground: colors.warning, background: colors.warningTint },
  error: { foreground: colors.error, background: colors.errorTint },
  neutral: { foreground: colors.secondary, background: colors.track },
  live: { foreground: colors.white, background: colors.error },
  world: { foreground: colors.white, background: colors.worldControl },
};

/** The names of the colours that the world editor offers. White text is readable on each. */
export const brandColorPresets = {
  '#4900FF': 'Violet',
  '#1463E6': 'Blue',
  '#0A7C8C': 'Teal',
  '#1E7A50': 'Green',
  '#C75000': 'Orange',
  '#D11018': 'Red',
  '#C2187A': 'Pink',
  '#1B2559': 'Navy',
};

export const gradients = {
  /** From the top of a cover's texts down. White text on it meets WCAG AA over any picture. */
  coverShade: ['rgba(1, 13, 55, 0.58)', 'rgba(1, 13, 55, 0.82)'],
  coverFade: ['rgba(1, 13, 55, 0)', 'rgba(1, 13, 55, 0.2)', 'rgba(1, 13, 55, 0.58)'],
  brandFade: [
    'rgba(73, 0, 255, 0.24)',
    'rgba(73, 0, 255, 0.1)',
    'rgba(73, 0, 255, 0.62)',
    colors.brand,
  ],
};

export const fonts = {
  regular: 'Poppins_400Regular',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
  metadata: 'Inter_400Regular',
  metadataSemibold: 'Inter_600SemiBold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 38, color: colors.heading },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 31, color: colors.heading },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26, color: colors.heading },
  cardTitle: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20, color: colors.heading },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 21, color: colors.heading },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21, color: colors.body },
  input: { fontFamily: fonts.regular, fontSize: 15, color: colors.heading },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 19, color: colors.heading },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19, color: colors.secondary },
  sectionLabel: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
    color: colors.secondary,
  },
  small: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16, color: colors.secondary },
  metadata: { fontFamily: fonts.metadata, fontSize: 12, lineHeight: 18, color: colors.secondary },
  count: { fontFamily: fonts.metadataSemibold, fontSize: 12, lineHeight: 16, color: colors.body },
  number: { fontFamily: fonts.metadataSemibold, fontSize: 16, lineHeight: 22, color: colors.body },
};

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, extraLarge: 24, huge: 32 };

export const radii = { badge: 4, control: 8, card: 12, panel: 16, pill: 999 };

export const sizes = {
  screenPadding: 16,
  touchTarget: 44,
  control: 50,
  pill: 36,
  worldControl: 48,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconTile: 36,
  portrait: 36,
  portraitLarge: 80,
  thumbnail: 52,
  row: 58,
  panelOverlap: 14,
  tabBarWidth: 300,
  tabBarHeight: 60,
  maxContentWidth: 560,
};

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(1, 13, 55, 0.12)' },
  floating: { boxShadow: '0 6px 16px rgba(1, 13, 55, 0.2)' },
};

export const opacities = { pressed: 0.7, disabled: 0.45 };

export const durationsMs = { quick: 140, slide: 240 };

/** Upper limits of the system's text scaling: for running text, headings and fixed-size controls. */
export const maxFontScales = { text: 2, heading: 1.6, control: 1.3 };
