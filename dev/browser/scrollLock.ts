/**
 * On a phone, scrollEnabled={false} takes effect during a touch. A browser reads touch-action only
 * when the touch begins, so it would start scrolling and cancel a long-press drag.
 */
export function enforceScrollLock(): void {
  function preventLockedScroll(event: TouchEvent): void {
    const isLocked = event.composedPath().some((target) => {
      if (!(target instanceof HTMLElement)) return false;
      const { touchAction, overflowY, transform } = getComputedStyle(target);
      // Gesture.Native() overrides a locked ScrollView's touch-action with an inline "auto".
      const hasLockedTouchAction = touchAction === 'none' || target.style.touchAction === 'auto';
      return hasLockedTouchAction && overflowY === 'hidden' && transform !== 'none';
    });
    if (isLocked && event.cancelable) event.preventDefault();
  }
  document.addEventListener('touchmove', preventLockedScroll, { passive: false });
}
