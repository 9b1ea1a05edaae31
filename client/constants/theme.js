/** Returns the `#RRGGBB` `color` as `#RRGGBBAA` for an `opacity` from 0 to 1. */
export const applyOpacity = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");

export const colors = {
  page: "#050816",
  card: "#0F172A",
  sheet: "#0B1224",
  raised: "#273244",
  outline: "#1F2937",
  controlOutline: "#293548",
  track: "#1E293B",
  inactive: "#475569",
  strong: "#F9FAFB",
  body: "#E5E7EB",
  muted: "#94A3B8",
  primary: "#FBBF24",
  primaryDeep: "#F59E0B",
  primaryLight: "#FDE68A",
  onPrimary: "#111827",
  secondary: "#7DD3FC",
  secondaryDeep: "#38BDF8",
  secondaryLight: "#BAE6FD",
  onSecondary: "#082032",
  tertiary: "#A5B4FC",
  danger: "#F87171",
  translucent: applyOpacity("#F9FAFB", 0.1),
  backdrop: applyOpacity("#050816", 0.7),
  dialogBackdrop: applyOpacity("#050816", 0.4),
};

/** Returns the background of a selected control or icon tile for a `colors` key. */
export const getTint = (colorName) => applyOpacity(colors[colorName], 0.15);

export const gradients = {
  primary: [colors.primary, colors.primaryDeep],
  secondary: [colors.secondary, colors.secondaryDeep],
  primaryCard: ["#33260F", colors.card],
  secondaryCard: ["#0C2A40", colors.card],
  tertiaryCard: ["#201F52", colors.card],
  craving: [colors.page, "#071426", "#0E2A42", colors.page],
  statusBarScrim: [
    colors.page,
    applyOpacity(colors.page, 0.85),
    applyOpacity(colors.page, 0),
  ],
};

export const illustrationColors = {
  sky: [colors.page, "#0F2244", "#3B3560", "#B45F3C", colors.primaryDeep],
  sun: ["#FEF3C7", colors.primary],
  hills: ["#3A2A4A", "#171A36", colors.page],
  medal: [colors.primaryLight, "#E08A00"],
  breathingDisc: [colors.secondaryLight, colors.secondaryDeep, "#0C8FD3"],
  medalRim: "#7C4A03",
  medalText: "#3B2203",
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { tile: 12, input: 14, card: 18, sheet: 24, pill: 999 };

export const sizes = {
  outline: 1,
  touchTarget: 44,
  button: 52,
  breathingShortcut: 48,
  tabBar: 56,
  iconTile: 36,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  progressBar: 8,
  dialogWidth: 360,
};

export const opacities = { pressed: 0.7, disabled: 0.45 };

export const durationsMs = { short: 160, medium: 280 };

export const fonts = {
  medium: "Figtree_500Medium",
  bold: "Figtree_700Bold",
  extraBold: "Figtree_800ExtraBold",
};

export const typography = {
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 96,
    lineHeight: 100,
    letterSpacing: -3,
  },
  displaySmall: {
    fontFamily: fonts.extraBold,
    fontSize: 76,
    lineHeight: 84,
    letterSpacing: -2,
  },
  brand: {
    fontFamily: fonts.extraBold,
    fontSize: 44,
    lineHeight: 52,
    letterSpacing: -1,
  },
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  stat: {
    fontFamily: fonts.extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  smallBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: "uppercase",
  },
  caption: { fontFamily: fonts.bold, fontSize: 11.5, lineHeight: 14 },
};

/** Limits of the system font scale for variants that are already large or sit in a fixed frame. */
export const maxFontScales = {
  display: 1,
  displaySmall: 1,
  brand: 1.2,
  title: 1.4,
  stat: 1.5,
  caption: 1.3,
};
