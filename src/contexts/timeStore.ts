import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand';

import type { AppDependencies, Clock, Unsubscribe } from '@/types/AppDependencies';

import { createRequiredContext } from './createRequiredContext';

/** Holds the current time, rounded down to the minute. */
export type TimeStore = StoreApi<number>;

function getCurrentMinuteMs(clock: Clock): number {
  return Math.floor(clock.getTimeMs() / millisecondsInMinute) * millisecondsInMinute;
}

export function createTimeStore(clock: Clock): TimeStore {
  return createStore(() => getCurrentMinuteMs(clock));
}

/** Polls rather than scheduling the next minute, so that a clock that jumps is noticed. */
const POLL_INTERVAL_MS = 1000;

export function startTimeUpdates(
  store: TimeStore,
  { clock, isForeground }: Pick<AppDependencies, 'clock' | 'isForeground'>,
): Unsubscribe {
  const updateTime = () => {
    if (isForeground.getValue()) store.setState(getCurrentMinuteMs(clock), true);
  };
  const intervalId = setInterval(updateTime, POLL_INTERVAL_MS);
  const unsubscribe = isForeground.subscribe(updateTime);
  return () => {
    clearInterval(intervalId);
    unsubscribe();
  };
}

export const [TimeStoreContext, useTimeStore] =
  createRequiredContext<TimeStore>('TimeStoreContext');
