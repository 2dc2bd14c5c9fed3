import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { AppDependencies, ObservableValue, Unsubscribe } from '@/types/AppDependencies';

export const BACKOFF_KEY = 'mistlight.backoff';
export const MIN_BACKOFF_MS = millisecondsInMinute;
export const MAX_BACKOFF_MS = millisecondsInDay;

const BACKOFF_VERSION = 1;
const POLL_INTERVAL_MS = 1000;
const CLOCK_JUMP_THRESHOLD_MS = 5000;

const storedBackoffSchema = z.object({
  version: z.literal(BACKOFF_VERSION),
  resumeAtMs: z.number(),
  /** The time that remained when the record was written. */
  remainingMs: z.number().max(MAX_BACKOFF_MS),
});

/** The period after a 429 in which no request is sent. */
export interface Backoff {
  /** By the device's clock. Null while requests are allowed. */
  resumeAtMs: ObservableValue<number | null>;
  begin: (durationMs: number) => void;
  /** Continues the back-off of an earlier launch. Never rejects. */
  restore: () => Promise<void>;
  start: () => Unsubscribe;
}

/**
 * In the foreground the monotonic clock measures the period, so a jump of the device's clock
 * changes only the displayed time. The monotonic clock stops while the phone sleeps and restarts
 * with the app, so there the device's clock can shorten the period, but never lengthen it.
 */
export function createBackoff({
  storage,
  clock,
  isForeground,
}: Pick<AppDependencies, 'storage' | 'clock' | 'isForeground'>): Backoff {
  const store = createStore<number | null>(() => null);
  let monotonicEndMs = 0;
  let intervalId: ReturnType<typeof setInterval> | undefined;

  function setRemaining(remainingMs: number): void {
    clearInterval(intervalId);
    const resumeAtMs = clock.getTimeMs() + remainingMs;
    const record = JSON.stringify({ version: BACKOFF_VERSION, resumeAtMs, remainingMs });
    // Without the record, a relaunch costs one request, whose 429 begins the back-off again.
    storage.setItem(BACKOFF_KEY, record).catch(() => undefined);
    monotonicEndMs = performance.now() + remainingMs;
    if (remainingMs > 0) intervalId = setInterval(pollRemainingTime, POLL_INTERVAL_MS);
    store.setState(remainingMs > 0 ? resumeAtMs : null, true);
  }

  function pollRemainingTime(): void {
    const resumeAtMs = store.getState();
    if (resumeAtMs === null || !isForeground.getValue()) return;
    const remainingMs = monotonicEndMs - performance.now();
    const clockJumpMs = clock.getTimeMs() + remainingMs - resumeAtMs;
    if (remainingMs <= 0 || Math.abs(clockJumpMs) > CLOCK_JUMP_THRESHOLD_MS) {
      setRemaining(remainingMs);
    }
  }

  function resumeAfterPause(): void {
    const resumeAtMs = store.getState();
    if (resumeAtMs === null || !isForeground.getValue()) return;
    setRemaining(Math.min(monotonicEndMs - performance.now(), resumeAtMs - clock.getTimeMs()));
  }

  async function readRecord(): Promise<z.infer<typeof storedBackoffSchema> | null> {
    try {
      return storedBackoffSchema.parse(JSON.parse((await storage.getItem(BACKOFF_KEY)) ?? 'null'));
    } catch {
      return null;
    }
  }

  return {
    resumeAtMs: { getValue: store.getState, subscribe: store.subscribe },
    begin: setRemaining,
    restore: async () => {
      const record = await readRecord();
      if (record && record.remainingMs > 0) {
        setRemaining(Math.min(record.remainingMs, record.resumeAtMs - clock.getTimeMs()));
      }
    },
    start: () => {
      resumeAfterPause();
      const unsubscribe = isForeground.subscribe(resumeAfterPause);
      return () => {
        unsubscribe();
        clearInterval(intervalId);
      };
    },
  };
}
