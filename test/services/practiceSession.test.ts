import { getCleanBpm } from '../../src/services/library/practiceProgress';
import { createGuidedSession, getLoopNumber } from '../../src/services/practiceSession';
import { buildComposition } from '../support/compositions';

const PLAN = { startBpm: 60, stepBpm: 10, targetBpm: 90, loopCount: 1, hasMetronome: true };

/** Its last note is at position 2.5. */
const PALTA = buildComposition('SR RG Gm , , ,', { taalId: 'dadra' });

function startSession(planChanges = {}) {
  const saveSession = jest.fn();
  const ids = { id: 'session', compositionId: 'palta' };
  const session = createGuidedSession(ids, PALTA, { ...PLAN, ...planChanges }, saveSession);
  return {
    ...session,
    playTo: (position, passIndex = 0) =>
      session.recordPlayback({ position, passIndex, countInMatraCount: position === null ? 1 : 0 }),
    getSavedSession: () => saveSession.mock.lastCall[0],
  };
}

test.each([
  ['in the count-in', null, 0],
  ['before the last note', 2.4, 0],
  ['at the last note', 2.5, 1],
])('Clean loop %s (position %s) counts %i loops', (_, position, expectedCount) => {
  const session = startSession();
  session.playTo(position);
  session.confirmCleanLoop();
  expect(session.store.getState().stepIndex).toBe(expectedCount);
});

test('one loop cannot be confirmed twice', () => {
  const session = startSession();
  session.playTo(3);
  session.confirmCleanLoop();
  session.confirmCleanLoop();
  expect(session.store.getState().stepIndex).toBe(1);
});

test.each([
  [1, 0],
  [2, 1],
])('with three loops a step, pass %i gives %i clean loops', (passIndex, expectedCount) => {
  const session = startSession({ loopCount: 3 });
  session.playTo(3, passIndex);
  session.confirmCleanLoop();
  expect(session.store.getState().stepIndex).toBe(expectedCount);
});

test('the loop number counts the loops played, and not one abandoned with Again', () => {
  const session = startSession();
  session.playTo(1, 2);
  session.repeatLoop();
  session.playTo(0, 1);
  expect(getLoopNumber(session.store.getState())).toBe(4);
});

test('a session that reaches 90 ends there, and was clean at 80', () => {
  const session = startSession();
  for (let step = 0; step < 3; step++) {
    session.playTo(3);
    session.confirmCleanLoop();
  }
  expect(session.store.getState().isFinished).toBe(true);
  expect(session.getSavedSession()).toMatchObject({ startBpm: 60, endBpm: 90 });
  expect(getCleanBpm(session.getSavedSession())).toBe(80);
});

test('a false start has no clean tempo', () => {
  const session = startSession();
  session.finish();
  expect(getCleanBpm(session.getSavedSession())).toBeNull();
});

test('a clean loop is logged at once, in case the app is killed', () => {
  const session = startSession();
  session.playTo(3);
  session.confirmCleanLoop();
  expect(session.getSavedSession()).toMatchObject({ endBpm: 70, loops: 1 });
});
