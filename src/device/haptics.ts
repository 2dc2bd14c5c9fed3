import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { AppDependencies } from '@/types/AppDependencies';

/** A phone without a vibration motor loses nothing but the feedback. */
function ignoreError(): void {}

export const haptics: AppDependencies['haptics'] = {
  playTick: () => void selectionAsync().catch(ignoreError),
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError),
};
