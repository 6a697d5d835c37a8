// Seeded lines for measuring the checker. A line is one token a slot, counted without the app's ticks.
import { createRandom } from '../../server/composer/random';
import { TAALS } from '../../src/music/catalog';
import { DIVISIONS, TICKS_PER_MATRA } from '../../src/music/model';
import { chunkItems, repeatItem } from '../../src/utils/arrays';
import { wrapIndex } from '../../src/utils/numbers';
import { buildComposition } from './compositions';
import { listTihais } from './tihais';

export const SCALE_TOKENS = ['S', 'R', 'G', 'm', 'P', 'D', 'N', "S'"];
const BOL_TOKENS = ['Dha', 'Dhin', 'Ta', 'Tin', 'Ge', 'Ka', 'Ti', 'Tun'];

/** Lays `tokens` out so that the one at `samIndex` falls on sam, and checks them. */
export function checkLine({ tokens, samIndex, taal, division }) {
  const cycleCount = taal.matras * division;
  const offset = wrapIndex(-samIndex, cycleCount);
  const slots = [...repeatItem(',', offset), ...tokens];
  slots.push(...repeatItem(',', wrapIndex(-slots.length, division)));
  const text = chunkItems(slots, division)
    .map((cell) => cell.join(''))
    .join(' ');
  return {
    slots,
    offset,
    cycleCount,
    convertToSlot: (tick) => (tick * division) / TICKS_PER_MATRA,
    tihais: listTihais(buildComposition(text, { taalId: taal.id })),
  };
}

export function createTrials(seed: number) {
  const { nextFloat, pickItem } = createRandom(seed);
  const pickCount = (min, max) => min + Math.floor(nextFloat() * (max - min + 1));
  const pickTokens = (alphabet, length) => Array.from({ length }, () => pickItem(alphabet));

  /** A landing tihai with a phrase of four to nine strokes, in any taal and division. */
  function createTihai(hasLeadIn: boolean) {
    const alphabet = pickItem([SCALE_TOKENS, BOL_TOKENS]);
    const phrase = pickTokens(alphabet, pickCount(4, 9));
    const gap = repeatItem(pickItem([',', '-']), pickCount(0, 3));
    const leadIn = pickTokens(alphabet, hasLeadIn ? pickCount(2, 8) : 0);
    const tokens = [...leadIn, ...phrase, ...gap, ...phrase, ...gap, ...phrase];
    const division = pickItem(DIVISIONS.filter((count) => count <= phrase.length));
    return {
      alphabet,
      phrase,
      gap,
      leadIn,
      tokens,
      division,
      taal: pickItem(TAALS),
      samIndex: tokens.length - 1,
    };
  }

  /**
   * Plants a wrong, dropped or doubled stroke, and returns whether the checker names that slot or an
   * equal stroke next to it. The tihai's own first and last strokes are only made wrong, because
   * dropping or doubling one of them leaves a true tihai with a played gap or a note beside it.
   * `hasSequel` adds random strokes after the tihai.
   */
  function locatesSlipAt(line, index: number, hasSequel = false): boolean {
    const { alphabet, leadIn, tokens } = line;
    const token = tokens[index];
    const wrong = [pickItem(alphabet.filter((other) => other !== token))];
    const isOutermost = [tokens.slice(leadIn.length, index), tokens.slice(index)].some((run) =>
      run.every((other) => other === token),
    );
    const planted = isOutermost ? wrong : pickItem([wrong, [], [token, token]]);
    const sequel = hasSequel ? pickTokens(alphabet, pickCount(2, 8)) : [];
    const { tihais, offset, convertToSlot } = checkLine({
      ...line,
      tokens: [...tokens.toSpliced(index, 1, ...planted), ...sequel],
    });

    const slips = tihais.at(-1)?.reading.slips;
    if (slips?.length !== 1) return false;
    const foundIndex = convertToSlot(slips[0].actual.startTick) - offset;
    const between = tokens.slice(Math.min(index, foundIndex), Math.max(index, foundIndex));
    return planted === wrong ? foundIndex === index : between.every((other) => other === token);
  }

  function locatesPlantedSlip(hasLeadIn: boolean, hasSequel = false): boolean {
    const line = createTihai(hasLeadIn);
    const { phrase, gap, leadIn } = line;
    const index =
      leadIn.length +
      pickCount(0, 2) * (phrase.length + gap.length) +
      pickCount(0, phrase.length - 1);
    return locatesSlipAt(line, index, hasSequel);
  }

  /** In a gopuchha or srotovaha with pauses, after the first stroke of the ending that its phrases share. */
  function locatesYatiSlip(hasLeadIn: boolean): boolean {
    const line = createTihai(hasLeadIn);
    const { alphabet, phrase, leadIn } = line;
    const pause = repeatItem('-', pickCount(1, 3));
    const opening = pickTokens(alphabet, 2 * pickCount(1, 2));
    const shrinking = [opening, opening.slice(opening.length / 2), []];
    const repeats = pickItem([shrinking, shrinking.toReversed()]).map((strokes, index) => [
      ...(index === 0 ? leadIn : pause),
      ...strokes,
      ...phrase,
    ]);
    const tokens = repeats.flat();
    const index = repeats.slice(0, pickCount(1, 3)).flat().length - pickCount(1, phrase.length - 1);
    return locatesSlipAt({ ...line, tokens, samIndex: tokens.length - 1 }, index);
  }

  /** 8 to 48 swaras whose last is on sam: drawn freely, or as a walk by small steps. */
  function createTune(isWalk: boolean) {
    let degree = 3;
    const walkOneStep = () => {
      degree = Math.abs(degree + pickItem([-2, -1, -1, -1, 0, 1, 1, 1, 2]));
      degree = Math.min(degree, 2 * (SCALE_TOKENS.length - 1) - degree);
      return SCALE_TOKENS[degree];
    };
    const length = pickCount(8, 48);
    const tokens = isWalk ? Array.from({ length }, walkOneStep) : pickTokens(SCALE_TOKENS, length);
    return { tokens, samIndex: length - 1, taal: pickItem(TAALS), division: pickCount(1, 2) };
  }

  return { pickCount, createTihai, locatesPlantedSlip, locatesYatiSlip, createTune };
}

/** The share of `count` runs in which `runTrial` returns true. */
export function measureRate(count: number, runTrial: () => boolean): number {
  return Array.from({ length: count }, runTrial).filter(Boolean).length / count;
}

export const isGreen = ({ verdict }) => verdict.tone === 'pass';
