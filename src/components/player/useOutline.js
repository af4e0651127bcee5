import { useQuery } from '@tanstack/react-query';
import { useListener } from '../../hooks/useServices.js';

/** A track's loudness from start to end, for its waveform. Undefined until it is here, and empty until the track is analysed. */
export function useOutline(trackId) {
  const { downloads } = useListener();
  return useQuery({
    queryKey: ['outline', trackId],
    meta: { changesWith: ['library'] },
    queryFn: ({ signal }) => downloads.fetchOutline(trackId, signal),
    enabled: Boolean(trackId),
  }).data?.levels;
}
