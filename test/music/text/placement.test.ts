import { RAAGS, TAALS } from '../../../src/music/catalog';
import { insertText } from '../../../src/services/editor/commands/text';
import {
  buildComposition,
  buildParts,
  buildSections,
  formatLayer,
} from '../../support/compositions';
import { createTestEditor } from '../../support/editorHarness';
import { buildNewPiece, pasteText, readPaste } from '../../support/pasteText';

const padTo = (matraNumber, notes) => '~ '.repeat(matraNumber - 1) + notes;
const listSections = ({ sections }) =>
  sections.map((section) => [section.name, section.taalId, formatLayer({ sections: [section] })]);

test.each([
  ['Taan 2 (from 9): S R', padTo(9, 'S R')],
  ['Tihai from 9th matra\nS R', padTo(9, 'S R')],
  ['Starts from khali\nS R', padTo(9, 'S R')],
  ['A short tihai from matra 13\nS R', padTo(13, 'S R')],
  ['S R G m\nP D N -\nS -\n0 3 X', padTo(9, 'S R G m P D N - S -')],
  ['९वीं मात्रा से\nसा रे', padTo(9, 'S R')],
  ['Taan 1 khali se\nS R', padTo(9, 'S R')],
  ['This one starts from khali\nS R', padTo(9, 'S R')],
  ['Tihai from 9 G R S', padTo(9, 'G R S')],
  ['G R S\n(starts from 9)', padTo(9, 'G R S')],
  ['Matra 3: G R\nMatra 6: S', padTo(3, 'G R ~ S')],
  ['(0) G m P D | (3) N D', padTo(9, 'G m P D N D')],
  ['(3) Ta Dhin Dhin Dha\n(+) Dha', padTo(13, 'Ta Dhin Dhin Dha Dha')],
  ['0 Dha Tin Tin Ta\n3 Ta Dhin', padTo(9, 'Dha Tin Tin Ta Ta Dhin')],
  ['1 2 3 4\nX\nDha Ge Na Ti\n5 6\n2\nNa Ka', 'Dha Ge Na Ti Na Ka'],
  ['1 | 2 | 3 | 4 | 5 | 6 | 7\nS | | R | G | m | P | D', 'S ~ R G m P D'],
  ['Sthayi: ~ ~ S R', padTo(3, 'S R')],
  ['0 3\nS R G m | P D N -', padTo(9, 'S R G m P D N -')],
  ['G R | S - - -\n      X', padTo(15, 'G R S - - -')],
  ['G R S - - - G m\n    X       2', padTo(15, 'G R S - - - G m')],
  ['G R\nS - - -\nX', padTo(15, 'G R S - - -')],
  ['| 1 | 2 | 3 | 4 |\n|---|---|---|---|\n| | | G | R |', padTo(3, 'G R')],
  ['Matra\t9\t10\t11\nBol\tDha\t\tTin', padTo(9, 'Dha ~ Tin')],
  ['S\tR\t\nG\tm\tP', 'S R ~ G m P'],
  ['S R\nX\nG m\n2', 'S R ~ ~ G m'],
])('%j is placed as "%s"', (text, expected) => {
  expect(formatLayer(pasteText(text))).toBe(expected);
});

test('text without headings is written at the cursor', () => {
  expect(
    formatLayer(pasteText('P D', { into: buildComposition('S R G m'), cursor: { matraIndex: 1 } })),
  ).toBe('S P D m');
});

test('a start before the cursor moves to the next avartan rather than over notes', () => {
  const pasted = pasteText('P D\nX', { into: buildComposition('S R'), cursor: { matraIndex: 2 } });
  expect(formatLayer(pasted)).toBe(`S R ${padTo(15, 'P D')}`);
});

test('a named part starts on the piece’s start', () => {
  expect(formatLayer(pasteText('Sthayi: S R', { into: buildNewPiece({ startMatra: 9 }) }))).toBe(
    padTo(9, 'S R'),
  );
});

test('long text lengthens the cursor’s part and leaves the next as it was', () => {
  const into = buildParts({ Sthayi: 'S', Antara: 'P D' });
  expect(pasteText('(S R)x10', { into }).sections[1]).toBe(into.sections[1]);
});

test('named parts are added after the written ones', () => {
  expect(listSections(pasteText('Sthayi: P D', { into: buildParts({ Sthayi: 'S' }) }))).toEqual([
    ['Sthayi', 'teentaal', 'S'],
    ['Sthayi', 'teentaal', 'P D'],
  ]);
});

test('prepared sections keep their names and taals', () => {
  const sections = [
    ...buildSections('', 'teentaal', 'Sthayi'),
    ...buildSections('', 'rupak', 'अंतरा'),
    ...buildSections('', 'dadra', 'Jhala'),
  ];
  expect(
    listSections(
      pasteText('Asthai: S R\nManjha: G\nAntara: P D', { into: buildNewPiece({ sections }) }),
    ),
  ).toEqual([
    ['Sthayi', 'teentaal', 'S R'],
    ['Manjha', 'teentaal', 'G'],
    ['अंतरा', 'rupak', 'P D'],
    ['Jhala', 'dadra', ''],
  ]);
});

const HEADED_TEXT = 'Title: Monday\nRaag Yaman, Jhaptaal\nTempo: 60\nGa Ma';

test('an empty piece takes the headings', () => {
  expect(pasteText(HEADED_TEXT)).toMatchObject({
    title: 'Monday',
    raagId: 'yaman',
    taalId: 'jhaptaal',
    tempoBpm: 60,
    laya: 'vilambit',
  });
});

const listHeadings = (keyword, devanagariKeyword, { name, devanagari }) => [
  `${keyword}: ${name}`,
  `${keyword} ${name}`,
  name,
  `${devanagariKeyword}: ${devanagari}`,
  `${devanagariKeyword} ${devanagari}`,
  devanagari,
];

test.each([
  ['raagId', 'Raag', 'राग', RAAGS],
  ['taalId', 'Taal', 'ताल', TAALS],
])(
  'every bundled %s is read from a heading in either script',
  (field, keyword, devanagariKeyword, entries) => {
    const misreadHeadings = entries.flatMap((entry) =>
      listHeadings(keyword, devanagariKeyword, entry).filter((heading) => {
        const { composition } = readPaste(`${heading}\nS P`).insertion.value ?? {};
        return composition?.[field] !== entry.id || formatLayer(composition) !== 'S P';
      }),
    );
    expect(misreadHeadings).toEqual([]);
  },
);

test('a written piece keeps its details', () => {
  expect(pasteText(HEADED_TEXT, { into: buildComposition('S') })).toMatchObject({
    raagId: 'bilawal',
    taalId: 'teentaal',
    tempoBpm: 120,
  });
});

test('a written piece says that the headings differ', () => {
  expect(readPaste(HEADED_TEXT, { into: buildComposition('S') }).warnings[0]).toMatch(
    /differ.*Yaman, Jhaptaal.*Bilawal, Teentaal/,
  );
});

test('one undo reverts the notes and the headings', () => {
  const original = buildNewPiece();
  const editor = createTestEditor(original);
  editor.dispatch(insertText({ text: HEADED_TEXT }));
  editor.undo();
  expect(editor.getComposition()).toBe(original);
});

const LAYERED_TEXT = 'Taal: Rupak\nTaan 1 (from 3):\n# Layer 1\nS R\n# Layer 2\nG m';

test('a phrase takes the first layer and nothing from the headings', () => {
  expect(pasteText(LAYERED_TEXT, { isPhrase: true })).toEqual(buildComposition('S R'));
});

test('a phrase says that it keeps one layer', () => {
  expect(readPaste(LAYERED_TEXT, { isPhrase: true }).warnings).toEqual([
    expect.stringContaining('keeps one layer'),
  ]);
});
