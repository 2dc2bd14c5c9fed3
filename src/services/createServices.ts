import type { AppDependencies } from '@/types/AppDependencies';

import { createForecastService, type ForecastService } from './forecast/createForecastService';
import {
  createSavedSpotRepository,
  type SavedSpotRepository,
} from './savedSpots/createSavedSpotRepository';

export interface Services {
  forecasts: ForecastService;
  savedSpots: SavedSpotRepository;
}

export function createServices(dependencies: AppDependencies): Services {
  return {
    forecasts: createForecastService(dependencies),
    savedSpots: createSavedSpotRepository(dependencies),
  };
}
