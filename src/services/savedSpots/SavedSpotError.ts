/** Why the stored spots cannot be opened. Nothing is written in any of these states. */
export type LoadFailure = 'readFailed' | 'unreadable' | 'newerFormat';

export type SavedSpotFailure =
  LoadFailure | 'writeFailed' | 'limitReached' | 'invalidName' | 'notFound';

export class SavedSpotError extends Error {
  readonly failure: SavedSpotFailure;

  constructor(failure: SavedSpotFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'SavedSpotError';
    this.failure = failure;
  }
}
