import type { LocalePreferences } from '@/types/AppDependencies';

import { createRequiredContext } from './createRequiredContext';

export const [LocalePreferencesContext, useLocalePreferences] =
  createRequiredContext<LocalePreferences>('LocalePreferencesContext');
