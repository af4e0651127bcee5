import { useQuery } from '@tanstack/react-query';
import { useListener } from '../../hooks/useServices.js';

/** A query for `[{ timeMs, text }]`, where `timeMs` is null in untimed lyrics. */
export function useLyrics(trackId) {
  const { downloads } = useListener();
  return useQuery({
    queryKey: ['lyrics', trackId],
    meta: { changesWith: ['library'] },
    queryFn: ({ signal }) => downloads.fetchLyrics(trackId, signal),
    select: ({ lines }) => lines,
  });
}

/** The server is asked either way: lyrics may have been added since the track was queued. */
export const useHasLyrics = track =>
  Boolean(useLyrics(track.id).data?.length ?? track.hasLyrics);
