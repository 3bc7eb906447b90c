import { LibreFranklin_400Regular } from '@expo-google-fonts/libre-franklin/400Regular';
import { LibreFranklin_600SemiBold } from '@expo-google-fonts/libre-franklin/600SemiBold';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { Appearance } from 'react-native';
import { create } from 'zustand';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  fill: '#F2F2F2',
  canvas: '#E4E4E4',
  hairline: '#DEDEDE',
  outline: '#8C8C8C',
  text: '#1A1A1A',
  secondaryText: '#5E5E5E',
  accent: '#7A2530',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  scrim: 'rgba(0, 0, 0, 0.45)',
  /** Behind controls that lie on a photo. */
  overlay: 'rgba(20, 20, 20, 0.78)',
  onOverlay: '#FFFFFF',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#141414',
  surface: '#1F1F1F',
  fill: '#2B2B2B',
  canvas: '#262626',
  hairline: '#383838',
  outline: '#7A7A7A',
  text: '#F2F2F2',
  secondaryText: '#ABABAB',
  accent: '#EDA9AC',
  onAccent: '#2E0B10',
  danger: '#FF9A8F',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const FONT_ASSETS = { Newsreader_500Medium, LibreFranklin_400Regular, LibreFranklin_600SemiBold };

export const TYPOGRAPHY = {
  display: { fontFamily: 'Newsreader_500Medium', fontSize: 34, lineHeight: 40 },
  title: { fontFamily: 'Newsreader_500Medium', fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: 'Newsreader_500Medium', fontSize: 18, lineHeight: 24 },
  body: { fontFamily: 'LibreFranklin_400Regular', fontSize: 15, lineHeight: 22 },
  label: { fontFamily: 'LibreFranklin_600SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'LibreFranklin_400Regular', fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: 'LibreFranklin_400Regular', fontSize: 11, lineHeight: 16, letterSpacing: -0.1 },
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 32 } as const;
export const RADIUS = { picture: 2, control: 4, sheet: 12 } as const;
export const MIN_TARGET_SIZE = 44;
/** The width of forms, lists and sheets on a tablet. */
export const MAX_CONTENT_WIDTH = 560;
/** Fills the parent's width, up to `MAX_CONTENT_WIDTH`, and is centered in it. */
export const CONTENT_COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
export const SIDE_PANEL_WIDTH = 380;
export const MAX_FONT_SCALE = { content: 2, bar: 1.4 } as const;

function getThemeColors(): ThemeColors {
  return Appearance.getColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/**
 * All components share one listener. react-native-web's `useColorScheme` resubscribes on every render,
 * so a child that its parent renders during a change misses that change.
 */
export const useThemeColors: () => ThemeColors = create<ThemeColors>((setState) => {
  Appearance.addChangeListener(() => setState(getThemeColors(), true));
  return getThemeColors();
});
