import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import type { Raag, Taal } from '../../music/catalog';
import { isOutsideRaag } from '../../music/melody';
import type { Cell, CellAddress } from '../../music/model';
import {
  describeCell,
  layOutCell,
  type Box,
  type CellSlot,
  type CellStyle,
} from '../../music/notation';
import { Icon } from '../ui/Icon';
import { convertBoxToStyle, Glyph } from './Glyph';

// The props are flat, so memo skips every cell that an edit did not touch.
interface NotationCellProps extends Box, CellAddress, Omit<CellSlot, 'units'> {
  readonly cell: Cell;
  readonly taal: Taal;
  readonly matraNumber: number;
  readonly cellStyle: CellStyle;
  readonly raag: Raag;
  readonly landingUnitIndex: number | null;
  readonly differsFromRepeats: boolean;
  readonly onPress?: (address: CellAddress) => void;
}

function CellGlyphs({ units, ...props }: NotationCellProps & Pick<CellSlot, 'units'>) {
  const { fontSize, glyphs, arc } = layOutCell({ ...props, units }, props.cellStyle);
  return (
    <>
      {glyphs.map((glyph, unitIndex) => {
        const color = unitIndex === props.landingUnitIndex ? colors.sam : colors.text;
        return (
          <Glyph
            key={unitIndex}
            glyph={glyph}
            fontSize={fontSize}
            color={isOutsideRaag(props.raag, glyph.unit) ? colors.failText : color}
          />
        );
      })}
      {arc && (
        <View
          style={[
            convertBoxToStyle({ ...arc, y: arc.y - arc.height, height: 2 * arc.height }),
            styles.arc,
          ]}
        />
      )}
    </>
  );
}

export const NotationCell = memo(function NotationCell(props: NotationCellProps) {
  const { cell, layerIndex, matraIndex, differsFromRepeats, onPress } = props;
  const hasOutsideSwara = cell?.some((unit) => isOutsideRaag(props.raag, unit)) ?? false;
  const label = [
    layerIndex > 0 && `Layer ${layerIndex + 1}`,
    describeCell(props.taal, props.matraNumber, cell),
    hasOutsideSwara && 'outside raag',
    differsFromRepeats && 'differs from the other repeats',
  ]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      {cell && <CellGlyphs {...props} units={cell} />}
      {(hasOutsideSwara || differsFromRepeats) && (
        <View style={styles.flag}>
          <Icon
            name={hasOutsideSwara ? 'alert-circle' : 'warning'}
            size={12}
            color={hasOutsideSwara ? colors.fail : colors.sam}
          />
        </View>
      )}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      testID={`cell-${layerIndex}-${matraIndex + 1}`}
      onPress={() => onPress({ layerIndex, matraIndex })}
      style={convertBoxToStyle(props)}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={label} style={convertBoxToStyle(props)}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  // The lower border of an ellipse, which tapers like an engraved slur.
  arc: { borderRadius: '50%', borderBottomWidth: 1.5, borderColor: colors.secondaryText },
  flag: { position: 'absolute', top: 2, right: 1 },
});
