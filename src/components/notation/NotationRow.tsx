import { Fragment, memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { fonts } from '../../constants/fonts';
import { colors } from '../../constants/theme';
import type { Raag } from '../../music/catalog';
import type { CellAddress } from '../../music/model';
import { formatMarker, type Column, type LayoutOptions, type Row } from '../../music/notation';
import type { TihaiMarks } from '../../music/tihai';
import { NotationCell } from './NotationCell';

interface ColumnFrameProps extends Pick<Column, 'x' | 'width' | 'matraNumber' | 'marker'> {
  readonly options: LayoutOptions;
}

/** A matra's dividing line, number and vibhag marker. */
const ColumnFrame = memo(function ColumnFrame({
  x,
  width,
  matraNumber,
  marker,
  options,
}: ColumnFrameProps) {
  const { scale, script } = options;
  const markerFont =
    script === 'latin'
      ? { fontFamily: fonts.bold, fontSize: 12 * scale }
      : { fontFamily: fonts.devanagari, fontSize: 15 * scale };
  return (
    <View
      aria-hidden
      style={[styles.column, marker !== null && styles.vibhagStart, { left: x, width }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.number, { fontSize: 10 * scale, lineHeight: 13 * scale }]}
      >
        {matraNumber}
      </Text>
      {marker !== null && (
        <Text
          allowFontScaling={false}
          style={[
            styles.marker,
            matraNumber === 1 && styles.sam,
            markerFont,
            { lineHeight: 18 * scale },
          ]}
        >
          {formatMarker(marker, script)}
        </Text>
      )}
    </View>
  );
});

interface NotationRowProps {
  readonly row: Row;
  readonly top: number;
  readonly options: LayoutOptions;
  readonly raag: Raag;
  readonly marks: TihaiMarks | null;
  readonly onPressCell?: (address: CellAddress) => void;
}

export const NotationRow = memo(function NotationRow({
  row,
  top,
  options,
  raag,
  marks,
  onPressCell,
}: NotationRowProps) {
  return (
    <View style={[styles.row, { top, height: row.height }]}>
      {row.columns.map(({ x, width, matraIndex, matraNumber, marker, cells, previousBols }) => (
        <Fragment key={matraIndex}>
          <ColumnFrame
            x={x}
            width={width}
            matraNumber={matraNumber}
            marker={marker}
            options={options}
          />
          {cells.map((cell, layerIndex) => {
            const layerMarks = marks?.layerIndex === layerIndex ? marks : null;
            return (
              <NotationCell
                key={layerIndex}
                cell={cell}
                layerIndex={layerIndex}
                matraIndex={matraIndex}
                matraNumber={matraNumber}
                x={x}
                y={row.cellsTop + layerIndex * row.layerHeight}
                width={width}
                height={row.layerHeight}
                previousBol={previousBols[layerIndex] ?? null}
                isProportional={cells.length > 1}
                taal={row.taal}
                raag={raag}
                cellStyle={options}
                landingUnitIndex={
                  layerMarks?.landingUnit?.matraIndex === matraIndex
                    ? layerMarks.landingUnit.unitIndex
                    : null
                }
                differsFromRepeats={layerMarks?.differingMatraIndices.includes(matraIndex) ?? false}
                onPress={onPressCell}
              />
            );
          })}
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'space-between',
    borderLeftWidth: 1,
    borderLeftColor: colors.matraLine,
  },
  vibhagStart: { borderLeftColor: colors.vibhagLine },
  number: { paddingLeft: 4, fontFamily: fonts.regular, color: colors.quietText },
  marker: { textAlign: 'center', color: colors.secondaryText, includeFontPadding: false },
  sam: { color: colors.sam },
});
