import { createTapShield } from '../../src/services/tapShield';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The second tap is handled only after the shield has been lowered. */
function tapTwice({ distance = 2, intervalMs = 130 } = {}) {
  const shield = createTapShield();
  shield.recordTouch(100, 200, 0);
  shield.raise();
  shield.lower();
  shield.recordTouch(100 + distance, 200, intervalMs);
  return shield;
}

test('a second tap that a slow screen delayed is covered', () => {
  expect(tapTwice().coversLatestTouch()).toBe(true);
});

test('a later tap on the same point is not covered', () => {
  expect(tapTwice({ intervalMs: 450 }).coversLatestTouch()).toBe(false);
});

test('a quick tap elsewhere is not covered', () => {
  expect(tapTwice({ distance: 60 }).coversLatestTouch()).toBe(false);
});

test('a press without a touch, long after a double tap, is not covered', () => {
  const shield = tapTwice();
  jest.advanceTimersByTime(1500);
  expect(shield.coversLatestTouch()).toBe(false);
});
