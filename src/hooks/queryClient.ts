import { QueryClient } from '@tanstack/react-query';

// Offline, a call must fail and say so. By default it would wait in silence for the network.
const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;

export const queryClient = new QueryClient({ defaultOptions: { queries: options, mutations: options } });
