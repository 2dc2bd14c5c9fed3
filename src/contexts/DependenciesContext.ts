import type { AppDependencies } from '@/types/AppDependencies';

import { createRequiredContext } from './createRequiredContext';

export const [DependenciesContext, useDependencies] =
  createRequiredContext<AppDependencies>('DependenciesContext');
