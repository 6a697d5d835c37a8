// Imported by subpath, so only these weights are bundled.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  NotoSansDevanagari_600SemiBold,
};

export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  devanagari: 'NotoSansDevanagari_600SemiBold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

/** For the vibhag markers, in each script. */
export const MARKER_FONTS = {
  latin: { fontFamily: fonts.bold, fontSize: 12 },
  devanagari: { fontFamily: fonts.devanagari, fontSize: 15 },
} as const;

export const PDF_FONT_ASSETS = {
  regular: Inter_400Regular,
  semiBold: Inter_600SemiBold,
  devanagari: NotoSansDevanagari_600SemiBold,
};
