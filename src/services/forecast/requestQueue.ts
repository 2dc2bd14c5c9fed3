import { millisecondsInMinute } from 'date-fns/constants';

import type { AppDependencies, Unsubscribe } from '@/types/AppDependencies';

import type { Backoff } from './backoff';
import { RateLimitError, RequestDroppedError, RequestFailedError } from './forecastErrors';

/** The service allows 600 a minute, and counts each point as one call. */
const MAX_POINTS_PER_MINUTE = 590;

const PRIORITY_RANKS = { pin: 0, center: 1, grid: 2, savedSpots: 3 };

export interface PreparedRequest {
  pointCount: number;
  send: () => Promise<void>;
}

export interface QueuedRequest {
  priority: keyof typeof PRIORITY_RANKS;
  /** Drops the request while it waits. Once sent it is charged, so it runs to completion. */
  signal?: AbortSignal;
  /** Called at the head of the queue. Returns null when earlier responses have met the need. */
  prepare: () => PreparedRequest | null;
}

interface QueueEntry extends QueuedRequest {
  resolve: () => void;
  reject: (error: unknown) => void;
}

export interface RequestQueue {
  /** Waits in the background and for quota. Rejects at once when offline or backing off. */
  enqueue: (request: QueuedRequest) => Promise<void>;
  /** Counts `pointCount` against the quota for the next minute. */
  chargeQuota: (pointCount: number) => void;
  start: () => Unsubscribe;
}

/** Keeps one request in flight: the service queues concurrent ones, and refuses a sixth. */
export function createRequestQueue(
  { isOnline, isForeground }: Pick<AppDependencies, 'isOnline' | 'isForeground'>,
  backoff: Backoff,
): RequestQueue {
  const entries: QueueEntry[] = [];
  const quotaTimeoutIds = new Set<ReturnType<typeof setTimeout>>();
  let spentPointCount = 0;
  let isSending = false;
  let wasSuspended = false;

  function getDropReason({ signal }: QueueEntry): RequestDroppedError['reason'] | null {
    if (signal?.aborted) return 'aborted';
    if (!isOnline.getValue()) return 'offline';
    return backoff.resumeAtMs.getValue() === null ? null : 'backoff';
  }

  function dropEntries(): void {
    for (const entry of entries.splice(0)) {
      const reason = getDropReason(entry);
      if (reason) entry.reject(new RequestDroppedError(reason));
      else entries.push(entry);
    }
  }

  /** Uses a timer rather than timestamps, so that a jump of the clock changes nothing. */
  function chargeQuota(pointCount: number): void {
    spentPointCount += pointCount;
    const timeoutId = setTimeout(() => {
      quotaTimeoutIds.delete(timeoutId);
      spentPointCount -= pointCount;
      dispatchNextEntry();
    }, millisecondsInMinute);
    quotaTimeoutIds.add(timeoutId);
  }

  async function sendEntry(entry: QueueEntry, request: PreparedRequest): Promise<void> {
    isSending = true;
    wasSuspended = false;
    try {
      await request.send();
      entry.resolve();
    } catch (error) {
      if (error instanceof RateLimitError) backoff.begin(error.backoffMs);
      // The system closes a suspended app's connections, which says nothing about the network.
      const isNetworkFailure = error instanceof RequestFailedError && error.kind !== 'service';
      if (wasSuspended && isNetworkFailure) entries.unshift(entry);
      else entry.reject(error);
    }
    isSending = false;
    chargeQuota(request.pointCount);
    dispatchNextEntry();
  }

  function findNextEntry(): QueueEntry | undefined {
    const rank = Math.min(...entries.map(({ priority }) => PRIORITY_RANKS[priority]));
    return entries.find(({ priority }) => PRIORITY_RANKS[priority] === rank);
  }

  function dispatchNextEntry(): void {
    dropEntries();
    const entry = findNextEntry();
    if (!entry || isSending || !isForeground.getValue()) return;
    const request = entry.prepare();
    if (request && spentPointCount + request.pointCount > MAX_POINTS_PER_MINUTE) return;
    entries.splice(entries.indexOf(entry), 1);
    if (request) {
      void sendEntry(entry, request);
    } else {
      entry.resolve();
      dispatchNextEntry();
    }
  }

  function handleForegroundChange(): void {
    if (!isForeground.getValue()) wasSuspended = true;
    dispatchNextEntry();
  }

  return {
    enqueue: (request) =>
      new Promise((resolve, reject) => {
        entries.push({ ...request, resolve, reject });
        request.signal?.addEventListener('abort', dispatchNextEntry);
        // Deferred, so that requests made together are sent by priority.
        void Promise.resolve().then(dispatchNextEntry);
      }),
    chargeQuota,
    start: () => {
      const unsubscribeForeground = isForeground.subscribe(handleForegroundChange);
      const unsubscribeOnline = isOnline.subscribe(dispatchNextEntry);
      return () => {
        unsubscribeForeground();
        unsubscribeOnline();
        quotaTimeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
        quotaTimeoutIds.clear();
        spentPointCount = 0;
      };
    },
  };
}
