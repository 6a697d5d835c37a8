import { Asset } from 'expo-asset';
import { FONT_ASSETS, fonts } from '../../src/constants/fonts';

/** A phone falls back to its own Devanagari font, as in a text field. A computer may have none. */
export function addDevanagariFallback(): void {
  const { devanagari, ...latinFonts } = fonts;
  const source = `url("${Asset.fromModule(FONT_ASSETS[devanagari]).uri}")`;
  for (const family of Object.values(latinFonts)) {
    document.fonts.add(new FontFace(family, source, { unicodeRange: 'U+0900-097F, U+200C-200D' }));
  }
}
