import { QueryClient, useMutation } from '@tanstack/react-query';
import { UserError } from '../../utils/errors';
import { useServices } from '../useServices';

// Offline, a call must fail and say so. By default it would wait in silence for the network.
const client = new QueryClient({ defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } } });

/** A call to the share server or another device, made when the user asks. */
export function useCall<Result, Input>(mutationFn: (input: Input) => Promise<Result>) {
  const { diagnostics } = useServices();
  const onError = (error: Error) => error instanceof UserError || diagnostics.report(error);
  return useMutation({ mutationFn, onError }, client);
}
