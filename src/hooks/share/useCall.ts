import { useMutation } from '@tanstack/react-query';
import { UserError } from '../../utils/errors';
import { queryClient } from '../queryClient';
import { useServices } from '../useServices';

/** A call to the share server or another device, made when the user asks. */
export function useCall<Result, Input>(mutationFn: (input: Input) => Promise<Result>) {
  const { diagnostics } = useServices();
  const onError = (error: Error) => error instanceof UserError || diagnostics.report(error);
  return useMutation({ mutationFn, onError }, queryClient);
}
