import {
  buildTimeline,
  formatMatras,
  listStrokes,
  locateTick,
  TICKS_PER_MATRA,
} from '../../src/music/model';
import { buildSections } from '../support/compositions';

function listOnsetMatras(...sections) {
  return listStrokes(buildTimeline(sections.flat()), 0).map(
    (stroke) => stroke.tick / TICKS_PER_MATRA,
  );
}

test('an antara follows its sthayi without a silent cycle', () => {
  expect(
    listOnsetMatras(buildSections('S R G', 'dadra'), buildSections('~ ~ ~ m', 'dadra')),
  ).toEqual([0, 1, 2, 3]);
});

test('blanks between sections shrink only by whole avartans', () => {
  expect(listOnsetMatras(buildSections('S', 'dadra'), buildSections('~ ~ ~ m', 'dadra'))).toEqual([
    0, 3,
  ]);
});

test('a blank section between two others is skipped', () => {
  expect(
    listOnsetMatras(
      buildSections('S R', 'dadra'),
      buildSections('', 'dadra'),
      buildSections('~ ~ G', 'dadra'),
    ),
  ).toEqual([0, 1, 2]);
});

test('typed rests between sections are kept', () => {
  expect(
    listOnsetMatras(buildSections('S , , , , ,', 'dadra'), buildSections('~ R', 'dadra')),
  ).toEqual([0, 7]);
});

test('blanks are kept across a change of taal', () => {
  expect(listOnsetMatras(buildSections('S', 'dadra'), buildSections('~ ~ ~ R', 'rupak'))).toEqual([
    0, 9,
  ]);
});

test('each section begins on its own sam', () => {
  const timeline = buildTimeline([
    ...buildSections('S', 'rupak'),
    ...buildSections('R', 'jhaptaal'),
  ]);
  expect(locateTick(timeline, 7 * TICKS_PER_MATRA)).toMatchObject({
    matraNumber: 1,
    taal: { id: 'jhaptaal' },
  });
});

test('a compound bol sounds as even strokes', () => {
  expect(listOnsetMatras(buildSections('DhaTirakita'))).toEqual([0, 0.5, 0.625, 0.75, 0.875]);
});

test.each([
  [5 * TICKS_PER_MATRA, '5'],
  [TICKS_PER_MATRA / 2, '0.5'],
  [(4 * TICKS_PER_MATRA) / 3, '1⅓'],
  [TICKS_PER_MATRA / 8, '⅛'],
  [(13 * TICKS_PER_MATRA) / 12, '1 1/12'],
])('%i ticks are written as %s', (ticks, expected) => {
  expect(formatMatras(ticks)).toBe(expected);
});
