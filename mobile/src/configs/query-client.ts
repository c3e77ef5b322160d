import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The phone's network flag is only a hint, so a request is always tried.
        networkMode: 'always',
        // Retries would turn the 15-second timeout into a minute.
        retry: false,
        staleTime: 60_000,
        // Queries hold no content, only how its last refresh went. Signing out clears them.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
