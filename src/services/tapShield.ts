import { createStore } from 'zustand/vanilla';

export const TAP_SHIELD_RADIUS = 28;
export const DOUBLE_TAP_TIMEOUT_MS = 400;

// A change later than this after a touch began was not caused by a tap.
const MAX_TAP_AGE_MS = 1000;

interface Touch {
  readonly x: number;
  readonly y: number;
  /** The event's own timestamp, which a busy JavaScript thread does not delay. */
  readonly eventTimeMs: number;
  readonly handledTimeMs: number;
}

/** Tracks the point where the second tap of a double tap must be absorbed. */
export function createTapShield() {
  const store = createStore<{ readonly center: Touch | null }>(() => ({ center: null }));
  let shieldedTouch: Touch | null = null;
  let unshieldedTouch: Touch | null = null;

  function recordTouch(x: number, y: number, eventTimeMs: number): void {
    unshieldedTouch = { x, y, eventTimeMs, handledTimeMs: Date.now() };
  }

  /** Null where no touch explains a change, as when a screen reader presses a control. */
  function findRecentTouch(): Touch | null {
    const isRecent = unshieldedTouch && Date.now() - unshieldedTouch.handledTimeMs < MAX_TAP_AGE_MS;
    return isRecent ? unshieldedTouch : null;
  }

  /** Covers the point of the latest touch, at most once for each touch. */
  function raise(): void {
    const touch = findRecentTouch();
    if (touch) {
      shieldedTouch = touch;
      store.setState({ center: touch });
    }
    unshieldedTouch = null;
  }

  /** A second tap can be hit-tested before the shield is drawn, or handled after it is lowered. */
  function coversLatestTouch(): boolean {
    const touch = findRecentTouch();
    if (!shieldedTouch || !touch) return false;
    return (
      touch.eventTimeMs - shieldedTouch.eventTimeMs < DOUBLE_TAP_TIMEOUT_MS &&
      Math.hypot(touch.x - shieldedTouch.x, touch.y - shieldedTouch.y) < TAP_SHIELD_RADIUS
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
