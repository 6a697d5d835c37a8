import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { useSetting } from '../../hooks/useSetting';
import {
  describeUnit,
  layOutInline,
  listTextRuns,
  traceArc,
  traceMark,
  type InlineGroup,
} from '../../music/notation';
import type { Unit } from '../../music/units';
import { getItemAt } from '../../utils/arrays';
import { NoteText, placeRunAlone, placeRunInside } from './NoteText';

const MAX_FONT_SCALE = 1.3;

interface UnitStyle {
  readonly fontSize?: number;
  readonly color?: string;
}

function useInlineLayout(groups: readonly (readonly Unit[])[], fontSize: number): InlineGroup[] {
  const [script] = useSetting('script');
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return layOutInline(groups, script, fontSize * fontScale);
}

function UnitGroup({ box, glyphs, arcs, color }: InlineGroup & { readonly color: string }) {
  const paths = [...glyphs.flatMap((glyph) => glyph.marks).map(traceMark), ...arcs.map(traceArc)];
  const runs = listTextRuns(glyphs);
  if (paths.length === 0 && runs.length === 1) {
    return <NoteText {...placeRunAlone(getItemAt(runs, 0), box, color)} />;
  }

  // A phone truncates an Svg's size to whole points, which would rescale its view box.
  const [width, height] = [Math.ceil(box.width), Math.ceil(box.height)];
  return (
    <View style={{ width: box.width, height: box.height }}>
      {paths.length > 0 && (
        <Svg
          aria-hidden
          width={width}
          height={height}
          viewBox={`${box.x} ${box.y} ${width} ${height}`}
        >
          <Path d={paths.join('')} fill={color} />
        </Svg>
      )}
      {runs.map((run, index) => (
        <NoteText key={index} {...placeRunInside(run, box, color)} />
      ))}
    </View>
  );
}

/** One unit with its marks and ornaments, outside the grid. */
export function UnitGlyph({
  unit,
  fontSize = 17,
  color = colors.text,
}: UnitStyle & { readonly unit: Unit }) {
  return <UnitGroup {...getItemAt(useInlineLayout([[unit]], fontSize), 0)} color={color} />;
}

/** A wrapping line of units, such as an aroha or a theka. The units of a group stay together. */
export function UnitLine({
  groups,
  fontSize = 13,
  color = colors.secondaryText,
}: UnitStyle & { readonly groups: readonly (Unit | readonly Unit[])[] }) {
  const unitGroups = groups.map((group) => [group].flat());
  const placedGroups = useInlineLayout(unitGroups, fontSize);
  return (
    <View
      accessible
      role="img"
      aria-label={unitGroups.flat().map(describeUnit).join(', ')}
      style={styles.line}
    >
      {placedGroups.map((group, index) => (
        <UnitGroup key={index} {...group} color={color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
});
