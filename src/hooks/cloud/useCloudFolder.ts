import { useQuery } from '@tanstack/react-query';
import type { CloudId } from '../../types/cloud';
import { queryClient } from '../queryClient';
import { useServices } from '../useServices';

export function useCloudFolder(id: CloudId, folder: string) {
  const { cloud } = useServices();
  return useQuery({ queryKey: [id, folder], queryFn: () => cloud.list(id, folder) }, queryClient);
}

export type FolderListing = ReturnType<typeof useCloudFolder>;
