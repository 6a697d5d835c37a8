import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import type { CellAddress } from '../../music/model';
import type { Box } from '../../music/notation';
import { convertBoxToStyle, Glyph, type GlyphProps } from './Glyph';

interface NotationCellProps extends CellAddress {
  readonly box: Box;
  readonly label: string;
  readonly glyphs: readonly GlyphProps[];
  readonly onPress?: (address: CellAddress) => void;
}

/** The text and touch target of one cell. Its row draws the marks and arcs. */
export const NotationCell = memo(function NotationCell(props: NotationCellProps) {
  const { box, label, glyphs, layerIndex, matraIndex, onPress } = props;
  const content = glyphs.map((glyph, index) => <Glyph key={index} {...glyph} />);

  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      testID={`cell-${layerIndex}-${matraIndex + 1}`}
      onPress={() => onPress({ layerIndex, matraIndex })}
      style={convertBoxToStyle(box)}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={label} style={convertBoxToStyle(box)}>
      {content}
    </View>
  );
}, isDeepEqual);
