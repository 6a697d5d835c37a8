import { createStore } from 'zustand/vanilla';

export const TAP_SHIELD_RADIUS = 28;

// A change later than this after a touch began was not caused by a tap.
const MAX_TAP_AGE_MS = 1000;

interface Touch {
  readonly x: number;
  readonly y: number;
  readonly timeMs: number;
}

/** Tracks the point where the second tap of a double tap must be absorbed. */
export function createTapShield() {
  const store = createStore<{ readonly center: Touch | null }>(() => ({ center: null }));
  let unshieldedTouch: Touch | null = null;

  function recordTouch(x: number, y: number): void {
    unshieldedTouch = { x, y, timeMs: Date.now() };
  }

  /** Covers the point of the latest touch, at most once for each touch. */
  function raise(): void {
    if (unshieldedTouch && Date.now() - unshieldedTouch.timeMs < MAX_TAP_AGE_MS) {
      store.setState({ center: unshieldedTouch });
    }
    unshieldedTouch = null;
  }

  /** A phone hit-tests on its UI thread, so a touch can arrive before the shield is drawn. */
  function coversLatestTouch(): boolean {
    const { center } = store.getState();
    if (!center || !unshieldedTouch) return false;
    return (
      Math.hypot(unshieldedTouch.x - center.x, unshieldedTouch.y - center.y) < TAP_SHIELD_RADIUS
    );
  }

  return {
    store,
    recordTouch,
    raise,
    coversLatestTouch,
    lower: () => store.setState({ center: null }),
  };
}

export type TapShield = ReturnType<typeof createTapShield>;
