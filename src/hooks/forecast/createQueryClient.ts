import { QueryClient } from '@tanstack/react-query';

/**
 * Nothing pauses while offline: the request queue refuses forecast requests itself. Immediate
 * retries would spend quota.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
    },
  });
}
