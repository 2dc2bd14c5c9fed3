import { MAX_SPOT_COUNT } from '@/domain/savedSpots/savedSpot';
import { MAX_NAME_LENGTH } from '@/domain/savedSpots/spotName';
import { SavedSpotError, type SavedSpotFailure } from '@/services/savedSpots/SavedSpotError';

export const FAILURE_MESSAGES: Record<SavedSpotFailure, string> = {
  readFailed: 'Your phone’s storage didn’t respond. Your saved spots haven’t been changed.',
  unreadable: 'Your saved spots can’t be read. Saving is paused so that they aren’t overwritten.',
  newerFormat: 'Your spots were saved by a newer version of Mistlight. Update the app to see them.',
  writeFailed: 'Couldn’t save the change. Your phone’s storage may be full.',
  limitReached: `You have ${MAX_SPOT_COUNT} saved spots, the most that Mistlight keeps. Delete one to make room.`,
  invalidName: `Enter a name of 1 to ${MAX_NAME_LENGTH} characters.`,
  notFound: 'This spot is no longer saved.',
};

/** The sentence to show for a rejection from the saved spot repository. */
export function describeFailure(error: unknown): string {
  return error instanceof SavedSpotError
    ? FAILURE_MESSAGES[error.failure]
    : 'Something went wrong. Your saved spots haven’t been changed.';
}
