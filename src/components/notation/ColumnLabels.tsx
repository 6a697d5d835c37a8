import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { MARKER_FONTS } from '../../constants/fonts';
import { colors } from '../../constants/theme';
import { formatMarker, type Column, type Matra, type Script } from '../../music/notation';
import { Icon } from '../ui/Icon';

const FLAG_SIZE = 12;

interface ColumnLabelsProps
  extends Pick<Column, 'x' | 'width'>, Pick<Matra, 'matraNumber' | 'marker'> {
  readonly markerTop: number;
  readonly script: Script;
  readonly scale: number;
  readonly hasOutsideSwara: boolean;
  readonly differsFromRepeats: boolean;
}

/** A matra's vibhag marker and warning flag. Its cells speak them to screen readers. */
export const ColumnLabels = memo(function ColumnLabels(props: ColumnLabelsProps) {
  const { x, width, matraNumber, marker, markerTop, script, scale, hasOutsideSwara } = props;
  const markerFont = { ...MARKER_FONTS[script], fontSize: MARKER_FONTS[script].fontSize * scale };
  return (
    <>
      {marker !== null && (
        <Text
          aria-hidden
          allowFontScaling={false}
          style={[
            styles.marker,
            matraNumber === 1 && styles.sam,
            { ...markerFont, left: x, top: markerTop, width, lineHeight: 18 * scale },
          ]}
        >
          {formatMarker(marker, script)}
        </Text>
      )}
      {(hasOutsideSwara || props.differsFromRepeats) && (
        <View style={[styles.flag, { left: x + width - (FLAG_SIZE + 2) * scale }]}>
          <Icon
            name={hasOutsideSwara ? 'alert-circle' : 'warning'}
            size={FLAG_SIZE * scale}
            color={hasOutsideSwara ? colors.fail : colors.sam}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    textAlign: 'center',
    color: colors.secondaryText,
    includeFontPadding: false,
  },
  sam: { color: colors.sam },
  flag: { position: 'absolute', top: 0 },
});
