import { memo } from 'react';
import { StyleSheet, Text, type ViewStyle } from 'react-native';
import { fonts } from '../../constants/fonts';
import {
  getBaselineOffset,
  roundCoordinate,
  type Box,
  type PlacedGlyph,
} from '../../music/notation';
import { containsDevanagari } from '../../utils/strings';

const LINE_HEIGHT_RATIO = 1.6;
/** Prevents wrapping when a platform rounds glyph advances up. */
const WIDTH_TOLERANCE = 4;

export function convertBoxToStyle({ x, y, width, height }: Box): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

// The props are flat, so memo skips every glyph that an edit did not move.
export interface GlyphProps {
  readonly text: string;
  /** From the parent's centre, so it stays the same when a column is resized. */
  readonly marginLeft: number;
  readonly top: number;
  readonly width: number;
  readonly fontSize: number;
  readonly color: string;
}

/** Positions `glyph` inside the view that occupies `parentBox`. */
export function getGlyphProps(glyph: PlacedGlyph, parentBox: Box, color: string): GlyphProps {
  const { text, fontSize } = glyph;
  const baselineTop = (LINE_HEIGHT_RATIO / 2 + getBaselineOffset(text)) * fontSize;
  const width = glyph.box.width + WIDTH_TOLERANCE;
  return {
    text,
    marginLeft: roundCoordinate(glyph.centerX - width / 2 - (parentBox.x + parentBox.width / 2)),
    top: roundCoordinate(glyph.baselineY - baselineTop - parentBox.y),
    width,
    fontSize,
    color,
  };
}

/** Text rather than SVG, because only the platform's text engine shapes Devanagari correctly. */
export const Glyph = memo(function Glyph({ text, ...style }: GlyphProps) {
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        containsDevanagari(text) ? styles.devanagari : styles.latin,
        { ...style, lineHeight: LINE_HEIGHT_RATIO * style.fontSize },
      ]}
    >
      {text}
    </Text>
  );
});

const styles = StyleSheet.create({
  text: { position: 'absolute', left: '50%', textAlign: 'center', includeFontPadding: false },
  latin: { fontFamily: fonts.semiBold },
  devanagari: { fontFamily: fonts.devanagari },
});
