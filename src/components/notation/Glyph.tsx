import { memo } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { fonts } from '../../constants/fonts';
import { radii } from '../../constants/theme';
import { getBaselineOffset, type Box, type PlacedGlyph } from '../../music/notation';
import { containsDevanagari } from '../../utils/strings';

export function convertBoxToStyle({ x, y, width, height }: Box): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

interface GlyphProps {
  readonly glyph: PlacedGlyph;
  readonly fontSize: number;
  readonly color: string;
}

/** The marks derive from the other fields, so they need no comparison. */
function arePropsEqual(left: GlyphProps, right: GlyphProps): boolean {
  const keys = ['unit', 'text', 'centerX', 'baselineY'] as const;
  return (
    left.fontSize === right.fontSize &&
    left.color === right.color &&
    keys.every((key) => left.glyph[key] === right.glyph[key])
  );
}

/** Text rather than SVG, because only the platform's text engine shapes Devanagari correctly. */
export const Glyph = memo(function Glyph({ glyph, fontSize, color }: GlyphProps) {
  const { text, centerX, baselineY, marks } = glyph;
  const lineHeight = 1.6 * fontSize;
  // The extra width prevents wrapping when a platform rounds glyph advances up.
  const width = glyph.width + 4;
  const position = {
    left: centerX - width / 2,
    top: baselineY - lineHeight / 2 - getBaselineOffset(text) * fontSize,
    width,
  };
  const fontFamily = containsDevanagari(text) ? fonts.devanagari : fonts.semiBold;
  return (
    <>
      <Text
        allowFontScaling={false}
        style={[styles.text, position, { fontFamily, fontSize, lineHeight, color }]}
      >
        {text}
      </Text>
      {marks.map((mark, index) => (
        <View
          key={index}
          style={[convertBoxToStyle(mark), styles.mark, { backgroundColor: color }]}
        />
      ))}
    </>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  text: { position: 'absolute', textAlign: 'center', includeFontPadding: false },
  mark: { borderRadius: radii.round },
});
