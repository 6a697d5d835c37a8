import { RAAGS, TAALS } from '../../src/music/catalog';
import { layOutSection } from '../../src/music/edits';
import { getLayerCells } from '../../src/music/model';
import { generatePalta } from '../../src/music/palta';
import { isSoundUnit, parseSwaras } from '../../src/music/units';
import { repeatItem } from '../../src/utils/arrays';
import { wrapIndex } from '../../src/utils/numbers';
import { buildComposition, unwrapResult } from '../support/compositions';
import { listTihais } from '../support/tihais';
import {
  checkLine,
  createTrials,
  isGreen,
  measureRate,
  SCALE_TOKENS,
} from '../support/tihaiTrials';

const SEED = 1926;
const RUN_COUNT = 300;

function listCellTihais(cells, { taalId = 'teentaal', ...overrides }) {
  const sections = layOutSection({ name: '', taalId, layers: [cells] });
  return listTihais(buildComposition('', { ...overrides, taalId, sections }));
}

test('the start, P, G and miss agree with a count of slots', () => {
  const trials = createTrials(SEED);
  for (let run = 0; run < RUN_COUNT; run++) {
    const line = trials.createTihai(false);
    const lateCount = trials.pickCount(-1, 2);
    const { tihais, offset, convertToSlot } = checkLine({
      ...line,
      samIndex: line.samIndex - lateCount,
    });
    const [{ range, phraseTicks, gapTicks, landing }] = tihais;
    // One slot early is a pass by phrase end.
    expect([range.startTick, phraseTicks, gapTicks, landing.missTicks].map(convertToSlot)).toEqual([
      offset,
      line.phrase.length,
      line.gap.length,
      Math.max(0, lateCount),
    ]);
  }
});

test('every green verdict on a random tune has three evenly spaced repeats and a true landing', () => {
  const trials = createTrials(SEED);
  let greenCount = 0;
  for (let run = 0; run < RUN_COUNT; run++) {
    const { tihais, slots, cycleCount, convertToSlot } = checkLine(trials.createTune(true));
    for (const { reading } of tihais.filter(isGreen)) {
      greenCount++;
      const bounds = reading.phrases.map(({ startTick, endTick }) =>
        [startTick, endTick].map(convertToSlot),
      );
      const [first, second, third] = bounds.map((range) =>
        slots.slice(...range).map((token) => SCALE_TOKENS.indexOf(token)),
      );
      const listMoves = (from, to) => to.map((degree, index) => degree - from[index]);
      expect(convertToSlot(reading.lastStroke.tick) % cycleCount).toBe(0);
      expect(bounds[1][0] - bounds[0][1]).toBe(bounds[2][0] - bounds[1][1]);
      expect(second.length - first.length).toBe(third.length - second.length);
      if (first.length !== second.length) continue;
      expect(new Set([...listMoves(first, second), ...listMoves(second, third)]).size).toBe(1);
    }
  }
  expect(greenCount).toBeGreaterThan(0);
  expect(greenCount / RUN_COUNT).toBeLessThan(0.06);
});

test('no tihai with unequal gaps is green', () => {
  const trials = createTrials(SEED);
  for (let run = 0; run < RUN_COUNT; run++) {
    const line = trials.createTihai(run % 2 === 0);
    const { leadIn, phrase, gap, tokens } = line;
    const gapEndIndex = leadIn.length + trials.pickCount(1, 2) * (phrase.length + gap.length);
    const { tihais } = checkLine({
      ...line,
      tokens: tokens.toSpliced(gapEndIndex, 0, ','),
      samIndex: tokens.length,
    });
    expect(tihais.at(-1).status).toBe('unequalGaps');
  }
});

test('a planted slip is located at least 99 times in 100', () => {
  const trials = createTrials(SEED);
  let run = 0;
  expect(measureRate(800, () => trials.locatesPlantedSlip(run++ % 2 === 0))).toBeGreaterThanOrEqual(
    0.99,
  );
});

test('a planted slip with notes on both sides is located at least 9 times in 10', () => {
  const trials = createTrials(SEED);
  expect(
    measureRate(RUN_COUNT, () => trials.locatesPlantedSlip(true, true)),
  ).toBeGreaterThanOrEqual(0.9);
});

test('a slip in the shared ending of a gopuchha or srotovaha is located at least 97 times in 100', () => {
  const trials = createTrials(SEED);
  expect(measureRate(RUN_COUNT, () => trials.locatesYatiSlip(false))).toBeGreaterThanOrEqual(0.97);
});

test.each(TAALS)('the theka of $id is not a tihai, however often it is played', (taal) => {
  for (const cycleCount of [1, 2, 3, 4]) {
    const cells = [...repeatItem(taal.theka, cycleCount).flat(), taal.theka[0]];
    expect(listCellTihais(cells, { taalId: taal.id })).toHaveLength(0);
  }
});

test.each(['S', 'SRG', 'SRSRG', 'SRGSRGm'])(
  'no palta on the seed %s is green, in any raag',
  (seed) => {
    const greenRaags = RAAGS.filter(({ id: raagId }, index) => {
      const direction = ['asc', 'desc', 'both'][index % 3];
      const { composition } = unwrapResult(
        generatePalta(buildComposition('', { type: 'palta', raagId }), {
          seed: parseSwaras(seed),
          direction,
          grouping: 2,
        }),
      );
      const cells = getLayerCells(composition.sections, 0)
        .flat()
        .filter(isSoundUnit)
        .map((unit) => [unit]);
      const blanks = repeatItem(null, wrapIndex(1 - cells.length, 16));
      return listCellTihais([...blanks, ...cells], { raagId }).some(isGreen);
    });
    expect(greenRaags.map(({ id }) => id)).toEqual([]);
  },
);
