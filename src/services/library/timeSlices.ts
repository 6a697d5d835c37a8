const SLICE_DURATION_MS = 12;

/**
 * Returns a function to await between the steps of a long job. It yields to the event loop once
 * every SLICE_DURATION_MS, so touches and frames are not held up.
 */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartTime = performance.now();
  return async function yieldIfDue() {
    if (performance.now() - sliceStartTime < SLICE_DURATION_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartTime = performance.now();
  };
}

export type ProgressListener = (percent: number) => void;

/** Returns a function to await after each of `stepCount` steps. It reports whole percentages. */
export function createStepReporter(stepCount: number, onProgress: ProgressListener) {
  const yieldIfDue = createTimeSlicer();
  let completedCount = 0;
  return function completeStep(): Promise<void> {
    completedCount++;
    onProgress(Math.floor((100 * completedCount) / stepCount));
    return yieldIfDue();
  };
}
