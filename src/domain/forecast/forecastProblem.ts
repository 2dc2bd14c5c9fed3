/** Why a forecast is missing, old or not to be trusted. */
export type ForecastProblem =
  | { kind: 'offline' }
  | { kind: 'backoff'; resumeAtMs: number }
  | { kind: 'timeout' }
  /** A network failure or a captive portal, while the device reports a connection. */
  | { kind: 'unreachable' }
  | { kind: 'service' }
  /** `errorHours` is positive when the device's clock is ahead. */
  | { kind: 'clock'; errorHours: number };
