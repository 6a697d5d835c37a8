import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import type { Playhead } from '../../hooks/usePlayback';
import { getRaag, getTaal } from '../../music/catalog';
import {
  findWrittenRange,
  listParts,
  type Composition,
  type MatraInterval,
} from '../../music/model';
import { getNoteRange, type Script } from '../../music/notation';
import type { TihaiMarks } from '../../music/tihai';
import { formatCount } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { NotationRows } from './NotationRows';
import { PlayheadBox } from './PlayheadBox';
import { useNotationLayout } from './useNotationLayout';

const HEADING_HEIGHT = 20;
// No cell is tapped here, so eight matras can share a row inside a card.
const MIN_COLUMN_WIDTH = 40;

interface NotationPreviewProps {
  readonly composition: Composition;
  /** Defaults to the written matras. */
  readonly range?: MatraInterval;
  readonly maxMatraCount?: number;
  readonly tihaiMarks?: readonly TihaiMarks[];
  /** Defaults to the app's setting. */
  readonly script?: Script;
  readonly playhead?: Playhead;
  /** The container's expected width. Without it, the notes appear only after a layout event. */
  readonly initialWidth?: number;
}

function PreviewRows({
  composition,
  range,
  tihaiMarks,
  script,
  playhead,
  width,
}: NotationPreviewProps & { readonly width: number }) {
  const { sections, raagId } = composition;
  const headingHeight = sections.length > 1 ? HEADING_HEIGHT : 0;
  const parts = listParts(sections);
  const shownRanges = parts.length > 1 ? parts.map(getNoteRange) : undefined;
  const layout = useNotationLayout(sections, {
    width,
    headingHeight,
    minColumnWidth: MIN_COLUMN_WIDTH,
    script,
    window: range,
    shownRanges,
  });
  const headedRows = layout.rows.filter(
    ({ isSectionStart }) => isSectionStart && headingHeight > 0,
  );
  return (
    <View style={{ height: layout.height }}>
      {headedRows.map(({ row, sectionIndex, top }) => (
        <AppText
          key={sectionIndex}
          variant="label"
          color={colors.secondaryText}
          maxFontSizeMultiplier={1.2}
          style={[styles.heading, { top: top - headingHeight }]}
        >
          {sections[sectionIndex]?.name || row.columns[0]?.matra.taal.name}
        </AppText>
      ))}
      <NotationRows rows={layout.rows} raag={getRaag(raagId)} tihaiMarks={tihaiMarks}>
        {playhead && <PlayheadBox layout={layout} playhead={playhead} />}
      </NotationRows>
    </View>
  );
}

/** Read-only notation that fills its container's width. */
export function NotationPreview({
  maxMatraCount = 96,
  initialWidth = 0,
  ...props
}: NotationPreviewProps) {
  const [width, setWidth] = useState(initialWidth);
  const { sections, taalId } = props.composition;
  const { startIndex, endIndex } = props.range ??
    findWrittenRange(sections) ?? { startIndex: 0, endIndex: getTaal(taalId).matras };
  const hiddenCount = Math.max(0, endIndex - startIndex - maxMatraCount);
  const shownEndIndex = endIndex - hiddenCount;
  const hiddenPartCount = listParts(sections).filter(
    (part) => part.startIndex >= shownEndIndex && part.startIndex < endIndex,
  ).length;
  const remainder =
    hiddenPartCount > 0
      ? formatCount(hiddenPartCount, 'more part')
      : formatCount(hiddenCount, 'more matra');
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <PreviewRows {...props} range={{ startIndex, endIndex: shownEndIndex }} width={width} />
      )}
      {hiddenCount > 0 && <AppText variant="caption">and {remainder}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { position: 'absolute' } });
