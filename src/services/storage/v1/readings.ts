// Version 1 had one saved reading and one landing rule for the piece, and kept both after the notes
// changed. In version 2 a reading is trusted, so only one that version 1 still applied carries over.
import { V1_TICKS_PER_MATRA, type CompositionV1, type SectionV1 } from './schema';

type SavedReadingV1 = NonNullable<CompositionV1['savedReading']>;

interface Stroke {
  readonly token: string;
  readonly tick: number;
  /** Includes sustains. */
  endTick: number;
}

/** In version 1 ticks from the start of the piece. */
interface LayerReading {
  readonly layerIndex: number;
  readonly startTick: number;
  readonly endTick: number;
  readonly shape: SavedReadingV1 | null;
}

function listStrokes(cells: readonly string[]): Stroke[] {
  const strokes: Stroke[] = [];
  let tick = 0;
  for (const cell of cells) {
    const tokens = cell.split(' ');
    for (const unitToken of tokens) {
      const strokeTokens = unitToken === 'tirakita' ? ['ti', 'ra', 'ki', 'ta'] : [unitToken];
      for (const token of strokeTokens) {
        const endTick = tick + V1_TICKS_PER_MATRA / tokens.length / strokeTokens.length;
        const previous = strokes[strokes.length - 1];
        if (token === '-') {
          if (previous?.endTick === tick) previous.endTick = endTick;
        } else if (token !== '' && token !== ',') strokes.push({ token, tick, endTick });
        tick = endTick;
      }
    }
  }
  return strokes;
}

function getEndTick({ startTick, phraseTicks, gapTicks }: SavedReadingV1): number {
  return startTick + 3 * phraseTicks + 2 * gapTicks;
}

/** A user's reading needed a stroke in each phrase. The builder's needed its notes unchanged. */
function isReadingApplied(saved: SavedReadingV1, strokes: readonly Stroke[]): boolean {
  const phraseKeys = [0, 1, 2].map((repeatIndex) => {
    const startTick = saved.startTick + repeatIndex * (saved.phraseTicks + saved.gapTicks);
    return strokes
      .filter(({ tick }) => tick >= startTick && tick < startTick + saved.phraseTicks)
      .map(({ token, tick }) => `${tick - startTick}:${token}`)
      .join(' ');
  });
  if (phraseKeys.includes('')) return false;
  if (saved.source === 'user') return true;

  const startsOnStroke = strokes.some(({ tick }) => tick === saved.startTick);
  const endTick = getEndTick(saved);
  const closingIndex = strokes.findLastIndex(({ tick }) => tick < endTick);
  const isHeldToEnd = (strokes[closingIndex]?.endTick ?? 0) >= endTick;
  // One later stroke is an added landing.
  const closesLayer = strokes.length - 1 - closingIndex <= 1;
  return new Set(phraseKeys).size === 1 && startsOnStroke && isHeldToEnd && closesLayer;
}

function listLayerReadings(
  { savedReading, landingRule }: CompositionV1,
  cells: readonly string[],
  layerIndex: number,
): LayerReading[] {
  const strokes = listStrokes(cells);
  const lastStroke = strokes.at(-1);
  if (!lastStroke) return [];
  if (savedReading?.layerIndex === layerIndex && isReadingApplied(savedReading, strokes)) {
    const endTick = Math.min(getEndTick(savedReading), cells.length * V1_TICKS_PER_MATRA);
    return [{ layerIndex, startTick: savedReading.startTick, endTick, shape: savedReading }];
  }
  // The landing rule judged the tihai that closes each layer, so it moves to that last stroke.
  return landingRule
    ? [{ layerIndex, startTick: lastStroke.tick, endTick: lastStroke.endTick, shape: null }]
    : [];
}

export function listReadingsV1(
  composition: CompositionV1,
  sections: readonly SectionV1[],
): LayerReading[] {
  if (!composition.savedReading && !composition.landingRule) return [];
  return (sections[0]?.layers ?? []).flatMap((_, layerIndex) => {
    const cells = sections.flatMap(({ layers }) => layers[layerIndex] ?? []);
    return listLayerReadings(composition, cells, layerIndex);
  });
}
