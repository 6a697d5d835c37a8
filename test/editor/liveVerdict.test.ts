import { computeLiveVerdict } from '../../src/services/editor/liveVerdict';
import { buildParts } from '../support/compositions';

const LANDING_TIHAI = `${'~ '.repeat(8)}G R S G R S G R S`;
const PLAIN_LINE = 'S R G m P D N';

function buildInput(texts: string[], overrides = {}) {
  const textsByName = Object.fromEntries(texts.map((text, index) => [`Part ${index + 1}`, text]));
  return {
    composition: buildParts(textsByName, overrides),
    cursor: { partIndex: 0, layerIndex: 0, matraIndex: 0, unitIndex: 0 },
    selection: null,
  };
}

test('a partial verdict has the badges and marks of only the checked parts', () => {
  const verdict = computeLiveVerdict(buildInput(Array(4).fill(LANDING_TIHAI)), 2);
  expect(verdict.label).toBe('Lands on sam');
  expect([...verdict.partVerdicts.keys()]).toEqual([0, 1]);
  expect(verdict.marks).toHaveLength(2);
});

test('a tihai that runs on past the last checked part gets its final verdict', () => {
  const input = buildInput([`${'~ '.repeat(8)}G R S G R S G R`, 'S', PLAIN_LINE]);
  const verdict = computeLiveVerdict(input, 1);
  expect(verdict.label).toBe('Lands on sam');
  expect(verdict.marks).toEqual(computeLiveVerdict(input, Infinity).marks);
});

test('a surmalika is not called in raag before its last part is checked', () => {
  const input = buildInput([LANDING_TIHAI, PLAIN_LINE, 'r'], { type: 'surmalika' });
  expect(computeLiveVerdict(input, 1).label).toBe('Checking');
  expect(computeLiveVerdict(input, Infinity).label).toBe('1 outside raag');
});

test('a piece is not said to have no tihai before its last part is checked', () => {
  const input = buildInput([PLAIN_LINE, 'N D P', LANDING_TIHAI]);
  expect(computeLiveVerdict(input, 1).label).toBe('Checking');
  expect(computeLiveVerdict(input, Infinity).label).toBe('No tihai here');
});
