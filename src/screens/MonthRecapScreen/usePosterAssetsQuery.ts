import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadPosterAssets } from './poster/loadPosterAssets';
import type { PosterAssets } from './poster/PosterContext';

export function usePosterAssetsQuery(): UseQueryResult<PosterAssets> {
  return useQuery({
    queryKey: ['posterAssets'],
    queryFn: loadPosterAssets,
    networkMode: 'always',
    staleTime: Infinity,
    // The result holds native Skia objects, which cannot be compared or copied.
    structuralSharing: false,
    retry: false,
  });
}
