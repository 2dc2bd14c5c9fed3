import { getCalendars, getLocales } from 'expo-localization';

import type { LocalePreferences } from '@/types/AppDependencies';

export function getLocalePreferences(): LocalePreferences {
  const { measurementSystem } = getLocales()[0];
  return {
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
  };
}
