export type FailureKind = 'timeout' | 'unreachable' | 'service';

/** A request was sent and gave no forecast. */
export class RequestFailedError extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string) {
    super(message);
    this.kind = kind;
  }
}

/** The service could not name the zone of one point, which fails the whole request. */
export class InvalidTimezoneError extends RequestFailedError {
  constructor() {
    super('service', 'HTTP 400: Invalid timezone');
  }
}

export class RateLimitError extends Error {
  readonly backoffMs: number;

  constructor(backoffMs: number) {
    super(`HTTP 429: backoffMs is ${backoffMs}`);
    this.backoffMs = backoffMs;
  }
}

/** A request left the queue without being sent. */
export class RequestDroppedError extends Error {
  readonly reason: 'offline' | 'backoff' | 'aborted';

  constructor(reason: RequestDroppedError['reason']) {
    super(`Request dropped with reason "${reason}"`);
    this.reason = reason;
  }
}
