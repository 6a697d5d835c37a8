import { memo } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { fonts } from '../../constants/fonts';
import { getBaselineOffset, roundCoordinate, type Box, type TextRun } from '../../music/notation';
import { containsDevanagari } from '../../utils/strings';

const LINE_HEIGHT_RATIO = 1.6;
/** Prevents wrapping when a platform rounds glyph advances up. */
const WIDTH_TOLERANCE = 4;

// The props are flat, so memo skips every text that an edit did not move.
export interface NoteTextProps extends TextStyle {
  readonly text: string;
  readonly isAbsolute?: boolean;
}

function getLineBox({ text, x, width, baselineY, fontSize }: TextRun): Box {
  const height = LINE_HEIGHT_RATIO * fontSize;
  return {
    x: x - WIDTH_TOLERANCE / 2,
    y: baselineY - height / 2 - getBaselineOffset(text) * fontSize,
    width: width + WIDTH_TOLERANCE,
    height,
  };
}

function getCommonProps({ text, fontSize, letterSpacing }: TextRun, lineBox: Box, color: string) {
  const width = roundCoordinate(lineBox.width);
  return { text, color, fontSize, letterSpacing, width, lineHeight: lineBox.height };
}

/** Positions `run` from the centre of the view that occupies `parentBox`, so a resize does not move it. */
export function placeRunInside(run: TextRun, parentBox: Box, color: string): NoteTextProps {
  const lineBox = getLineBox(run);
  return {
    ...getCommonProps(run, lineBox, color),
    isAbsolute: true,
    marginLeft: roundCoordinate(lineBox.x - parentBox.x - parentBox.width / 2),
    top: roundCoordinate(lineBox.y - parentBox.y),
  };
}

/** Gives `run` the margins with which it occupies `box` by itself, without a view around it. */
export function placeRunAlone(run: TextRun, box: Box, color: string): NoteTextProps {
  const lineBox = getLineBox(run);
  return {
    ...getCommonProps(run, lineBox, color),
    marginLeft: lineBox.x - box.x,
    marginTop: lineBox.y - box.y,
    marginRight: box.x + box.width - lineBox.x - lineBox.width,
    marginBottom: box.y + box.height - lineBox.y - lineBox.height,
  };
}

/** Text rather than SVG, because only the platform's text engine shapes Devanagari correctly. */
export const NoteText = memo(function NoteText({ text, isAbsolute, ...style }: NoteTextProps) {
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        containsDevanagari(text) ? styles.devanagari : styles.latin,
        isAbsolute && styles.absolute,
        style,
      ]}
    >
      {text}
    </Text>
  );
});

const styles = StyleSheet.create({
  text: { textAlign: 'center', includeFontPadding: false, flexShrink: 0 },
  absolute: { position: 'absolute', left: '50%' },
  latin: { fontFamily: fonts.semiBold },
  devanagari: { fontFamily: fonts.devanagari },
});
