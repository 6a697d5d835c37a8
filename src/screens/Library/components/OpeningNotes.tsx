import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../../components/ui/AppText';
import { fonts } from '../../../constants/fonts';
import { colors, radii } from '../../../constants/theme';
import { useSetting } from '../../../hooks/useSetting';
import {
  describeUnit,
  getBaselineOffset,
  layOutInline,
  type Box,
  type InlineGroup,
} from '../../../music/notation';
import { decodeOpening } from '../../../services/library/opening';
import { containsDevanagari } from '../../../utils/strings';

const FONT_SIZE = 13;
const LINE_HEIGHT_RATIO = 1.8;
/** The gutters, the card's padding and its thumbnail, with a margin for error. */
const RESERVED_WIDTH = 155;
/** No-break spaces, which keep their width at the end of a run. */
const MATRA_SEPARATOR = '\u00A0\u00A0';

/** Either one glyph and its marks, measured from its centre on the baseline, or unmarked text. */
interface Run {
  text: string;
  readonly marks: readonly Box[];
}

function listRuns(groups: readonly InlineGroup[]): Run[] {
  const runs: Run[] = [];
  function appendRun(run: Run): void {
    const previous = runs.at(-1);
    if (previous?.marks.length === 0 && run.marks.length === 0) previous.text += run.text;
    else runs.push(run);
  }
  for (const { glyphs } of groups) {
    if (runs.length > 0) appendRun({ text: MATRA_SEPARATOR, marks: [] });
    for (const { text, centerX, marks } of glyphs) {
      appendRun({ text, marks: marks.map((mark) => ({ ...mark, x: mark.x - centerX })) });
    }
  }
  return runs;
}

/** One line of notes. A UnitLine has views for every note, which would double the cost of a row. */
export function OpeningNotes({ opening }: { readonly opening: readonly string[] }) {
  const [script] = useSetting('script');
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const fontSize = FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE);
  const lineHeight = LINE_HEIGHT_RATIO * fontSize;
  const cells = decodeOpening(opening);
  const fittingGroups = layOutInline(cells, script, fontSize).filter(
    ({ box }, index) => index === 0 || box.x + box.width <= windowWidth - RESERVED_WIDTH,
  );
  const runs = listRuns(fittingGroups);
  const lineText = runs.map(({ text }) => text).join('');
  const fontFamily = containsDevanagari(lineText) ? fonts.devanagari : fonts.semiBold;
  const baselineY = lineHeight / 2 + getBaselineOffset(lineText) * fontSize;

  function renderRun({ text, marks }: Run, runIndex: number) {
    const label = (
      <Text
        key={runIndex}
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, { fontFamily, fontSize, lineHeight }]}
      >
        {text}
      </Text>
    );
    if (marks.length === 0) return label;
    return (
      <View key={runIndex}>
        {label}
        {marks.map(({ x, y, width, height }, markIndex) => (
          <View
            key={markIndex}
            style={[styles.mark, { marginLeft: x, top: baselineY + y, width, height }]}
          />
        ))}
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={cells.flat().map(describeUnit).join(', ')}
      style={styles.line}
    >
      {runs.map(renderRun)}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  text: { color: colors.text, includeFontPadding: false },
  mark: {
    position: 'absolute',
    left: '50%',
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
