import { QueryClient } from '@tanstack/react-query';

/**
 * Queries also read local storage, so none may pause while offline or wait through retries.
 * What must outlive a screen is cached by the services, not here.
 */
export function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...options, refetchOnWindowFocus: false },
      mutations: options,
    },
  });
}
