import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { useEffect, useState } from 'react';
import { identifyServer } from '../../account/findServer.js';
import { ApiError } from '../../api/ApiError.js';
import { useServices } from '../../hooks/useServices.js';
import { useServerAt } from './useChosenServer.js';

const ASKED_MAX = 20;

/** A server announces every address it has, and this device may reach only one of them. */
const reach = (platform, { id, urls }) =>
  Promise.any(
    urls.map(async url => {
      const server = await identifyServer(platform, url);
      if (server.id !== id) {
        throw new ApiError('not_a_server');
      }
      return server;
    }),
  );

/** The page's own server, or those announced on the network that really answer. */
export function useNearbyServers() {
  const { platform } = useServices();
  const isFocused = useIsFocused();
  const [announcements, setAnnouncements] = useState(null);
  useEffect(
    () => (isFocused ? platform.discovery?.watch(setAnnouncements) : undefined),
    [platform, isFocused],
  );

  const ownServer = useServerAt(platform.ownServerUrl);
  const answers = useQueries({
    queries: uniqBy(announcements, JSON.stringify)
      .slice(0, ASKED_MAX)
      .map(announcement => ({
        queryKey: ['announced-server', announcement],
        queryFn: () => reach(platform, announcement),
        retry: 2,
      })),
  });
  const found = [ownServer, ...answers.map(({ data }) => data)].filter(Boolean);
  return {
    servers: sortBy(uniqBy(found, 'url'), 'name', 'url'),
    isLooking: announcements !== null,
  };
}
