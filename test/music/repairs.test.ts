import * as fc from 'fast-check';
import { packSpans, TICKS_PER_MATRA } from '../../src/music/model';
import { checkTihai, findLastStrokeMove, listRepairs, stepTihai } from '../../src/music/tihai';
import { rewriteTihai } from '../../src/music/tihai/repair/rewrite';
import { SUSTAIN } from '../../src/music/units';
import { applyRewrite } from '../../src/services/editor/commands/checker';
import { anyDistinctPhrase, anyDivision, anyTaal } from '../support/arbitraries';
import {
  buildComposition,
  formatCells,
  formatLayer,
  repeatPhrase,
  unwrapResult,
} from '../support/compositions';
import { createTestEditor } from '../support/editorHarness';
import { LATE_TIHAI, PHRASE_END_TEXT, TEXTBOOK_TEXT } from '../support/pieces';

function readTihai(composition) {
  const check = checkTihai(composition);
  return { composition, check, reading: check.reading };
}

const rewriteText = (text, changes) =>
  unwrapResult(rewriteTihai(readTihai(buildComposition(text)), changes));
const listRepairTitles = (composition) =>
  listRepairs(readTihai(composition)).map((repair) => repair.title);

test('a new gap moves the second and third phrases', () => {
  expect(formatLayer(rewriteText(PHRASE_END_TEXT, { gapTicks: TICKS_PER_MATRA }).composition)).toBe(
    TEXTBOOK_TEXT,
  );
});

test('a rewrite keeps a varied repeat', () => {
  expect(
    formatLayer(rewriteText('S R G m S R G m S R D m', { gapTicks: TICKS_PER_MATRA }).composition),
  ).toBe('S R G m - S R G m - S R D m');
});

test('a rewrite keeps an added landing stroke', () => {
  expect(
    formatLayer(
      rewriteText('KaTa Ge KaTa Ge KaTa Ge Dha', { startTick: TICKS_PER_MATRA }).composition,
    ),
  ).toBe('~ KaTa Ge KaTa Ge KaTa Ge Dha');
});

test.each([
  [
    'shortening a played gap',
    repeatPhrase('TiRaKiTa Tun Dha', 'GeNa'),
    { gapTicks: TICKS_PER_MATRA / 2 },
  ],
  ['moving onto the lead-in', `N DP ${repeatPhrase('G R S')}`, { startTick: TICKS_PER_MATRA }],
])('%s asks before it removes strokes', (_, text, changes) => {
  const editor = createTestEditor(buildComposition(text));
  editor.dispatch(applyRewrite(rewriteText(text, changes)));
  expect(editor.dialogs[0].title).toBe('Remove 2 strokes?');
});

test('a gap that no division holds is refused, with the nearest that fits', () => {
  const { requested, nearest } = stepTihai(
    readTihai(buildComposition(repeatPhrase('SRG mPDN S'))),
    'gapTicks',
    1,
  );
  expect(requested.reason).toMatch(/^No division holds/);
  expect(nearest.shape.gapTicks).toBe(TICKS_PER_MATRA);
});

test('a late tihai is offered an earlier start and a shorter gap', () => {
  expect(listRepairTitles(LATE_TIHAI)).toEqual(['Start on sam', 'Shorten the gap to 0.5']);
});

test.each([
  [4, 'Trim each phrase by 1 matra'],
  [14, 'Hold each phrase 1 matra longer'],
])('a miss of three matras from matra %i is offered "%s"', (firstMatra, expected) => {
  expect(listRepairTitles(buildComposition(TEXTBOOK_TEXT, { firstMatra }))).toContain(expected);
});

test('the move that puts a stroke on sam stores the last-stroke rule', () => {
  const { composition } = findLastStrokeMove(
    readTihai(buildComposition(PHRASE_END_TEXT, { landingRule: 'phraseEnd' })),
  ).rewrite;
  expect([checkTihai(composition).landingRule, checkTihai(composition).status]).toEqual([
    'lastStroke',
    'pass',
  ]);
});

test('every miss has a repair, and every repair passes the checker', () => {
  const anyRule = fc.constantFrom(null, 'lastStroke', 'phraseEnd');
  fc.assert(
    fc.property(
      anyTaal,
      anyDivision,
      anyDistinctPhrase,
      fc.nat(6),
      fc.nat(40),
      anyRule,
      (taal, division, notes, gapCount, startCount, landingRule) => {
        const ticks = TICKS_PER_MATRA / division;
        const phrase = notes.map((unit) => ({ unit, ticks }));
        const gap = { unit: SUSTAIN, ticks: gapCount * ticks };
        const cells = unwrapResult(
          packSpans([
            { unit: null, ticks: startCount * ticks },
            ...phrase,
            gap,
            ...phrase,
            gap,
            ...phrase,
          ]),
        );
        const tihai = readTihai(
          buildComposition(formatCells(cells), { taalId: taal.id, landingRule }),
        );
        fc.pre(tihai.check.status === 'miss');
        const statuses = listRepairs(tihai).map(
          ({ rewrite }) => checkTihai(rewrite.composition).status,
        );
        expect(new Set(statuses)).toEqual(new Set(['pass']));
      },
    ),
  );
});
