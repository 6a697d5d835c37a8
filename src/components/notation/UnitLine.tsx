import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useSetting } from '../../hooks/useSetting';
import { describeUnit, layOutGlyph } from '../../music/notation';
import type { Unit } from '../../music/units';
import { Glyph } from './Glyph';

const MAX_FONT_SCALE = 1.3;

interface UnitStyle {
  readonly fontSize?: number;
  readonly color?: string;
}

/** One unit with its marks, outside the grid. */
export function UnitGlyph({
  unit,
  fontSize = 17,
  color = colors.text,
}: UnitStyle & { readonly unit: Unit }) {
  const [script] = useSetting('script');
  const scaledSize = fontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { glyph, height } = layOutGlyph(unit, script, scaledSize);
  return (
    <View style={{ width: glyph.width, height }}>
      <Glyph glyph={glyph} fontSize={scaledSize} color={color} />
    </View>
  );
}

/** A wrapping line of units, such as an aroha or a theka. The units of a group stay together. */
export function UnitLine({
  groups,
  fontSize = 13,
  color = colors.secondaryText,
}: UnitStyle & { readonly groups: readonly (Unit | readonly Unit[])[] }) {
  return (
    <View
      accessible
      role="img"
      aria-label={groups.flat().map(describeUnit).join(', ')}
      style={[styles.line, { columnGap: 0.4 * fontSize }]}
    >
      {groups.map((group, groupIndex) => (
        <View key={groupIndex} style={styles.line}>
          {[group].flat().map((unit, unitIndex) => (
            <UnitGlyph key={unitIndex} unit={unit} fontSize={fontSize} color={color} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
});
