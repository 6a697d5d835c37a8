import { createStore } from 'zustand/vanilla';

const AUTOSAVE_DELAY_MS = 2000;
const RETRY_DELAY_MS = 5000;

type Write = () => Promise<void>;

/** Debounces writes by key, runs them one at a time, and retries those that fail. */
export function createWriteQueue() {
  const store = createStore(() => ({ hasFailure: false }));
  const pendingWrites = new Map<string, Write>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastTask: Promise<unknown> = Promise.resolve();

  /** Runs `task` after every task started before it. */
  function runExclusively<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  function scheduleFlush(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(flush, delayMs);
  }

  /** Resolves to whether every pending write succeeded. */
  function flush(): Promise<boolean> {
    clearTimeout(timer);
    return runExclusively(async () => {
      let hasFailure = false;
      for (const [key, write] of [...pendingWrites]) {
        try {
          await write();
          // A newer write for the key may have been queued meanwhile.
          if (pendingWrites.get(key) === write) pendingWrites.delete(key);
        } catch {
          hasFailure = true;
        }
      }
      if (hasFailure) scheduleFlush(RETRY_DELAY_MS);
      store.setState({ hasFailure });
      return !hasFailure;
    });
  }

  function enqueue(key: string, write: Write): void {
    pendingWrites.set(key, write);
    scheduleFlush(AUTOSAVE_DELAY_MS);
  }

  function writeNow(key: string, write: Write): void {
    pendingWrites.set(key, write);
    void flush();
  }

  function cancelWhere(predicate: (key: string) => boolean): void {
    for (const key of [...pendingWrites.keys()].filter(predicate)) pendingWrites.delete(key);
  }

  return { store, enqueue, writeNow, flush, cancelWhere, runExclusively };
}

export type WriteQueue = ReturnType<typeof createWriteQueue>;
