import type { AppDependencies } from '@/types/AppDependencies';

/** The dependencies that differ between a browser and Expo Go. */
export type HostDependencies = Pick<
  AppDependencies,
  'cacheFile' | 'haptics' | 'interceptBackButton' | 'shareText' | 'shareFile' | 'pickFile'
>;
