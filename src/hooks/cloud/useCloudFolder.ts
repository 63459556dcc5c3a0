import { QueryClient, useQuery } from '@tanstack/react-query';
import type { CloudId, CloudPurpose } from '../../types/cloud';
import { useServices } from '../useServices';

// Offline, a listing must fail and say so. The stores do their own retrying.
const client = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 0 } },
});

export function useCloudFolder(id: CloudId, folder: string, purpose: CloudPurpose) {
  const { cloud } = useServices();
  return useQuery(
    { queryKey: [id, folder, purpose], queryFn: () => cloud.list(id, folder, purpose) },
    client,
  );
}

export type FolderListing = ReturnType<typeof useCloudFolder>;
