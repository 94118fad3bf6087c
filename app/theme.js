import { DarkTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme } from "react-native-paper";

export const colors = {
  background: "#000000",
  surface: "#121110",
  surfaceRaised: "#1f1d1b",
  outline: "#34312e",
  outlineStrong: "#6f6a65",
  text: "#f6f2ee",
  textMuted: "#a6a09a",
  accent: "#ff9466",
  accentSurface: "#2b1911",
  onAccent: "#1c0b03",
  danger: "#ff8088",
  scrim: "rgba(0, 0, 0, 0.66)",
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, md: 14, lg: 24, pill: 999 };

export const sizes = { touchTarget: 44, icon: 22, contentMaxWidth: 560 };

export const fontFamilies = {
  regular: "InstrumentSans_400Regular",
  medium: "InstrumentSans_500Medium",
  semiBold: "InstrumentSans_600SemiBold",
};

export const typography = {
  display: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 30,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 19,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 15 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12.5, lineHeight: 17 },
  micro: { fontFamily: fontFamilies.medium, fontSize: 11 },
  value: {
    fontFamily: fontFamilies.medium,
    fontSize: 14,
    fontVariant: ["tabular-nums"],
  },
};

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: {
      fontFamily: fontFamilies.medium,
      fontWeight: "normal",
      letterSpacing: 0,
    },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accentSurface,
    secondaryContainer: colors.surfaceRaised,
    onSecondaryContainer: colors.text,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.outline,
    surfaceDisabled: colors.surfaceRaised,
    onSurface: colors.text,
    onSurfaceVariant: colors.textMuted,
    onSurfaceDisabled: colors.outlineStrong,
    outline: colors.outline,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.outline,
    notification: colors.accent,
  },
};
