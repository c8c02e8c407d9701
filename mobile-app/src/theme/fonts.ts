import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './typography';

/** The argument of `useFonts`. With the icon font preloaded, icons render in the first frame. */
export const APP_FONTS: Record<string, FontSource> = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  [FONT_FAMILIES.extraBold]: Inter_800ExtraBold,
  ...Ionicons.font,
};
