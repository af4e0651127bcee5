import sumBy from 'lodash/sumBy.js';
import { TEST_LOGINS } from '../testLogins.js';
import { ALBUMS, TRACKS } from './cannedLibrary.js';

const MADE_AT = '2027-01-01T00:00:00.000Z';
export const FAR_OFF = '2100-01-01T00:00:00.000Z';

export const FOLDER = {
  id: '1',
  name: 'Music',
  path: '/srv/music',
  kind: 'main',
  trackCount: TRACKS.length,
  spareCount: 0,
  memberCount: TEST_LOGINS.length,
  unavailable: false,
  unavailableReason: null,
  scannedAt: MADE_AT,
};

export const MEMBERS = TEST_LOGINS.map(({ username, role }) => ({
  id: role,
  username,
  role,
  createdAt: MADE_AT,
  folderIds: [FOLDER.id],
  sharedPlaylists: role === 'owner' ? 1 : 0,
}));

export const INVITE = {
  code: 'STANDIN',
  createdBy: 'owner',
  expiresAt: FAR_OFF,
  usedAt: null,
  usedBy: null,
  revoked: false,
  folderIds: [FOLDER.id],
};

export const OTHER_DEVICE = {
  id: '1',
  name: 'Kitchen tablet',
  kind: 'tablet',
  createdAt: MADE_AT,
  lastUsedAt: MADE_AT,
};

export const OTHER_APP = {
  id: '1',
  name: 'In the car',
  createdAt: MADE_AT,
  lastUsedAt: MADE_AT,
};

export const ENTRIES = TRACKS.slice(0, 3).map((track, index) => ({
  ...track,
  entryId: String(index + 1),
}));

export const PLAYLIST = {
  id: '1',
  ownerId: 'owner',
  ownerName: 'owner',
  name: 'Sunday breakfast',
  shared: true,
  updatedAt: MADE_AT,
  revision: 1,
  trackCount: ENTRIES.length,
  trackIds: ENTRIES.map(({ id }) => id),
  unavailableCount: 0,
  durationMs: sumBy(ENTRIES, 'durationMs'),
  artworkUrls: [ALBUMS[0].artworkUrl],
  unmatchedLines: [],
};
