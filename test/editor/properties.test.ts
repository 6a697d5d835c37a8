import * as fc from 'fast-check';
import { saveReading } from '../../src/music/edits';
import { convertToTickRange, listParts, TICKS_PER_MATRA } from '../../src/music/model';
import { findCompoundStrokes, isSoundUnit } from '../../src/music/units';
import { changeStartMatra } from '../../src/services/editor/commands/details';
import { deleteUnit, enterUnit, setDivision } from '../../src/services/editor/commands/keys';
import { appendLayer, deleteLayer } from '../../src/services/editor/commands/layers';
import {
  addKanSwara,
  insertNote,
  removeNote,
  toggleOrnament,
} from '../../src/services/editor/commands/noteTools';
import {
  addAvartan,
  addPart,
  changeAvartanCount,
  changeTaal,
  copySection,
  deleteSection,
  moveSection,
  renameSection,
} from '../../src/services/editor/commands/sections';
import {
  clearRange,
  deleteRange,
  insertBlanks,
  pasteClipping,
  setRangeSpeed,
  shiftRangeOctave,
} from '../../src/services/editor/commands/selection';
import { takeSnapshot } from '../../src/services/editor/dispatcher';
import { getCursorPart, locateCursor } from '../../src/services/editor/editorState';
import { decodeComposition, encodeComposition } from '../../src/services/storage/compositionFormat';
import { anyCell, anyDivision, anySwara, anyTaal } from '../support/arbitraries';
import { buildParts, repeatPhrase, unwrapResult } from '../support/compositions';
import { createTestEditor } from '../support/editorHarness';

const TIHAI = repeatPhrase('GR S', '-');
const LESSON = [16, 32].reduce(
  (composition, startIndex) =>
    saveReading(composition, {
      layerIndex: 0,
      ...convertToTickRange({ startIndex, endIndex: startIndex + 8 }),
      shape: { source: 'user', phraseTicks: 2 * TICKS_PER_MATRA, gapTicks: TICKS_PER_MATRA },
      landingRule: 'lastStroke',
    }),
  buildParts({
    Gat: ['{R}S R> G (m) '.repeat(4), 'Dha Tirakita'],
    'Taan 1': [TIHAI, ''],
    'Taan 2': [`${TIHAI} SRGmP`, 'Dhin'],
  }),
);

const anyRangeCommand = fc
  .constantFrom(
    insertBlanks,
    deleteRange,
    clearRange,
    (range) => setRangeSpeed(range, 'half'),
    (range) => setRangeSpeed(range, 'tigun'),
    (range) => shiftRangeOctave(range, -1),
  )
  .map((createCommand) => (state) => {
    const { layerIndex, matraIndex } = state.cursor;
    const endIndex = Math.min(matraIndex + 5, getCursorPart(state).endIndex);
    return createCommand({ layerIndex, startIndex: matraIndex, endIndex })(state);
  });

const anyNoteCommand = fc.oneof(
  anySwara.map(enterUnit),
  anyDivision.map(setDivision),
  fc.constantFrom(deleteUnit, insertNote, removeNote, toggleOrnament('meend')),
  anySwara.map(addKanSwara),
  anyRangeCommand,
  fc
    .array(anyCell, { minLength: 1, maxLength: 20 })
    .map((cells) => pasteClipping({ cells, readings: [] })),
);

const applyAtCursorSection = (createCommand) => (state) =>
  createCommand(locateCursor(state).sectionIndex)(state);

const anyCommand = fc.oneof(
  { weight: 3, arbitrary: anyNoteCommand },
  anyTaal.map((taal) =>
    applyAtCursorSection((sectionIndex) => changeTaal({ sectionIndex, taalId: taal.id })),
  ),
  fc.constantFrom(
    addPart,
    addAvartan,
    appendLayer,
    deleteLayer(0),
    changeStartMatra(4),
    changeStartMatra(1),
  ),
  fc
    .constantFrom(
      copySection,
      deleteSection,
      (index) => moveSection(index, 1),
      (index) => renameSection(index, ''),
      (index) => changeAvartanCount(index, 1),
    )
    .map(applyAtCursorSection),
);

/** Runs random commands at random cursors, confirming every question, and checks each step. */
function checkSteps(commandArbitrary, checkStep) {
  const anyTap = fc.option(fc.record({ layerIndex: fc.nat(1), matraIndex: fc.nat(60) }), {
    freq: 2,
  });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(anyTap, commandArbitrary), { maxLength: 25, size: 'max' }),
      (steps) => {
        const editor = createTestEditor(LESSON);
        for (const [tap, command] of steps) {
          if (tap) editor.moveCursor(tap);
          const before = editor.store.getState();
          editor.dispatch(command);
          const confirmation = editor.dialogs.pop()?.actions.find((action) => action.isDestructive);
          confirmation?.onPress();
          checkStep({
            editor,
            command,
            before,
            after: editor.getComposition(),
            wasAsked: Boolean(confirmation),
          });
        }
      },
    ),
    { numRuns: 100 },
  );
}

function countStrokes(units) {
  return units
    .filter((unit) => unit && isSoundUnit(unit))
    .flatMap((unit) => findCompoundStrokes(unit) ?? unit).length;
}

const listUnits = ({ sections }) => sections.flatMap(({ layers }) => layers.flat(2));

test('a note command leaves every other part unchanged', () => {
  checkSteps(anyNoteCommand, ({ before, after }) => {
    const listOtherParts = ({ sections }) =>
      listParts(sections)
        .filter(({ partIndex }) => partIndex !== before.cursor.partIndex)
        .map((part) => part.sections);
    expect(listOtherParts(after)).toEqual(listOtherParts(before.composition));
  });
});

test('a stroke is lost only if the user selected it or was asked', () => {
  checkSteps(anyCommand, ({ command, before, after, wasAsked }) => {
    const lostCount = countStrokes(listUnits(before.composition)) - countStrokes(listUnits(after));
    const selectedCount = countStrokes(command(before).value?.targetUnits ?? []);
    expect(wasAsked || lostCount <= selectedCount).toBe(true);
  });
});

test('undo restores the exact composition and cursor', () => {
  checkSteps(anyCommand, ({ editor, before, after }) => {
    if (after === before.composition) return;
    editor.undo();
    expect(takeSnapshot(editor.store.getState())).toEqual(takeSnapshot(before));
    editor.redo();
  });
});

test('every reachable composition reloads equal', () => {
  checkSteps(anyCommand, ({ after }) => {
    const json = JSON.parse(JSON.stringify(encodeComposition(after)));
    expect(unwrapResult(decodeComposition(json))).toEqual(after);
  });
});
