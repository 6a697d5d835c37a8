import { saveReading, setPartAim } from '../../src/music/edits';
import { convertToTickRange, getMatraIndex, listReadings } from '../../src/music/model';
import { changeStartMatra } from '../../src/services/editor/commands/details';
import {
  addPart,
  changeTaal,
  copySection,
  deleteSection,
  moveSection,
} from '../../src/services/editor/commands/sections';
import {
  clearRange,
  copyRange,
  deleteRange,
  insertBlanks,
  pasteClipping,
  setRangeSpeed,
  shiftRangeOctave,
} from '../../src/services/editor/commands/selection';
import { buildComposition, buildParts, buildSections } from '../support/compositions';
import { createTestEditor } from '../support/editorHarness';

const STHAYI = "S R G m P D N S' S' N D P m G R S";
const ANTARA = "P P D N S' - S' -";
const TWO_PARTS = buildParts({ Sthayi: STHAYI, Antara: ANTARA }, { type: 'surmalika' });
const createRange = (startIndex, endIndex) => ({ layerIndex: 0, startIndex, endIndex });
const OPENING = createRange(0, 4);
const STHAYI_ENDING = STHAYI.slice(8);

function createEditedEditor(command, composition = TWO_PARTS) {
  const editor = createTestEditor(composition);
  editor.dispatch(command);
  return editor;
}

const listNames = (editor) => editor.getComposition().sections.map(({ name }) => name);

describe('an edit stays in its part', () => {
  test.each([
    ['dugun', setRangeSpeed(OPENING, 'dugun'), `SR Gm ${STHAYI_ENDING}`],
    ['half speed', setRangeSpeed(OPENING, 'half'), `S - R - G - m - ${STHAYI_ENDING}`],
    ['insert', insertBlanks(OPENING), `~ ~ ~ ~ ${STHAYI}`],
    ['delete', deleteRange(OPENING), STHAYI_ENDING],
    ['a start on matra 9', changeStartMatra(9), `${'~ '.repeat(8)}${STHAYI}`],
  ])('%s', (_, command, expected) => {
    const editor = createEditedEditor(command);
    expect([editor.readPart(0), editor.readPart(1)]).toEqual([expected, ANTARA]);
  });

  test('keying past its end', () => {
    const editor = createTestEditor(TWO_PARTS);
    editor.pressKeys('@16 S G m');
    expect([editor.readPart(0), editor.readPart(1)]).toEqual([`${STHAYI} G m`, ANTARA]);
  });

  test('pasting past its end', () => {
    const editor = createTestEditor(TWO_PARTS);
    editor.pressKeys('@16 S');
    editor.dispatch(pasteClipping(copyRange(TWO_PARTS, OPENING)));
    expect([editor.readPart(0), editor.readPart(1)]).toEqual([`${STHAYI} S R G m`, ANTARA]);
  });

  test('deleting backwards from its first matra', () => {
    const editor = createTestEditor(TWO_PARTS);
    editor.pressKeys('@17 < < <');
    expect(editor.readPart(0)).toBe(STHAYI);
  });
});

test('a selection over two parts changes each in place', () => {
  const editor = createEditedEditor(setRangeSpeed(createRange(14, 18), 'half'));
  expect([editor.readPart(0).slice(-9), editor.readPart(1)]).toEqual([
    'G R - S -',
    "P - P - D N S' - S' -",
  ]);
});

test('moving the start away and back leaves no blank avartan', () => {
  const editor = createEditedEditor(changeStartMatra(9));
  editor.dispatch(changeStartMatra(1));
  expect(editor.getComposition()).toEqual(TWO_PARTS);
});

test('pasting over notes asks first', () => {
  const editor = createEditedEditor(pasteClipping(copyRange(TWO_PARTS, createRange(4, 6))));
  expect([editor.readPart(0), editor.dialogs[0].message]).toEqual([
    STHAYI,
    'This replaces 2 notes that you have written.',
  ]);
});

test.each([
  ['Keep all in more avartans', STHAYI],
  ['Remove them', 'S R G m P D N'],
])('a change to a shorter taal offers "%s"', (label, expected) => {
  const editor = createEditedEditor(changeTaal({ sectionIndex: 0, taalId: 'rupak' }));
  editor.chooseAction(label);
  expect(editor.readPart(0)).toBe(expected);
});

test.each([
  ['Sthayi', 'Antara'],
  ['Taan 3', 'Taan 4'],
  ['', 'Tihai 2'],
])('the part added after "%s" is "%s"', (name, expected) => {
  expect(listNames(createEditedEditor(addPart, buildParts({ [name]: 'S' })))[1]).toBe(expected);
});

test('an added part takes the aim of the one before', () => {
  const editor = createEditedEditor(addPart, setPartAim(TWO_PARTS, 1, 'mukhda'));
  expect(editor.getComposition().sections[2].aim).toBe('mukhda');
});

describe('a part with a tala variation', () => {
  const VARIED = buildComposition('', {
    sections: [
      ...buildSections('S', 'teentaal', 'Taan 1'),
      ...buildSections('R', 'rupak'),
      ...buildSections('G', 'teentaal', 'Taan 2'),
    ],
  });

  test('moves whole', () => {
    expect(listNames(createEditedEditor(moveSection(0, 1), VARIED))).toEqual([
      'Taan 2',
      'Taan 1',
      '',
    ]);
  });

  test('is duplicated whole, under an unused name', () => {
    expect(listNames(createEditedEditor(copySection(0), VARIED))).toEqual([
      'Taan 1',
      '',
      'Taan 3',
      '',
      'Taan 2',
    ]);
  });

  test('keeps its name when its first section is removed', () => {
    const editor = createEditedEditor(deleteSection(0), VARIED);
    editor.chooseAction('Remove');
    expect(listNames(editor)).toEqual(['Taan 1', 'Taan 2']);
  });
});

describe('a saved reading', () => {
  const READING = {
    layerIndex: 0,
    ...convertToTickRange(createRange(4, 10)),
    shape: null,
    landingRule: 'phraseEnd',
  };
  const WITH_READING = saveReading(TWO_PARTS, READING);
  const listStartIndices = (editor) =>
    listReadings(editor.getComposition().sections).map(({ startTick }) => getMatraIndex(startTick));

  test.each([
    ['moves with inserted matras', insertBlanks(OPENING), [8]],
    ['moves with its part', moveSection(0, 1), [20]],
    ['survives an octave shift', shiftRangeOctave(createRange(0, 12), -1), [4]],
    ['ends when its notes are cleared', clearRange(createRange(5, 6)), []],
  ])('%s', (_, command, expected) => {
    expect(listStartIndices(createEditedEditor(command, WITH_READING))).toEqual(expected);
  });

  test('ends when one of its notes is keyed again', () => {
    const editor = createTestEditor(WITH_READING);
    editor.pressKeys('@6 D');
    expect(listStartIndices(editor)).toEqual([]);
  });
});
