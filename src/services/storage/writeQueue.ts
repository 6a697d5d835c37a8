import { createStore } from 'zustand/vanilla';

/** Leaves time for the write itself, so that an edit is stored within 2 s. */
const FLUSH_DELAY_MS = 1800;

type Write = () => Promise<void>;

/** Keeps the latest write for each key, runs them one at a time, and retries those that fail. */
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

  /** A later edit does not postpone the flush, so continuous keying is still saved. */
  function scheduleFlush(): void {
    timer ??= setTimeout(flush, FLUSH_DELAY_MS);
  }

  /** Resolves to whether every pending write succeeded. */
  function flush(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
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
      if (hasFailure) scheduleFlush();
      store.setState({ hasFailure });
      return !hasFailure;
    });
  }

  function enqueue(key: string, write: Write): void {
    pendingWrites.set(key, write);
    scheduleFlush();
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
