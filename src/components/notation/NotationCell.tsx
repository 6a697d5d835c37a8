import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import type { CellAddress } from '../../music/model';
import type { Box } from '../../music/notation';
import { convertBoxToStyle } from './boxStyle';
import { NoteText, type NoteTextProps } from './NoteText';

interface NotationCellProps extends CellAddress {
  readonly box: Box;
  readonly label: string;
  readonly texts: readonly NoteTextProps[];
  readonly onPress?: (address: CellAddress) => void;
}

/** The text and touch target of one cell. Its row draws the marks and arcs. */
export const NotationCell = memo(function NotationCell(props: NotationCellProps) {
  const { box, label, texts, layerIndex, matraIndex, onPress } = props;
  const content = texts.map((text, index) => <NoteText key={index} {...text} />);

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
