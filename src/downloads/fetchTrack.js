import { isUnreachable } from '../api/ApiError.js';

const REFUSING_STATUSES = [404, 422, 500];

/** A cover, lyrics or an outline that the server cannot give must not keep the music away. */
const withoutIfRefused = error =>
  REFUSING_STATUSES.includes(error.status) && !isUnreachable(error)
    ? null
    : Promise.reject(error);

/** Returns the function that stores all that a track needs offline, and only then marks it done. */
export const createTrackFetcher =
  ({ platform, api, server, settings, manifest, folders, covers, extras }) =>
  async (track, { signal, onProgress, onStall }) => {
    await Promise.all([
      covers
        .save(track.artworkUrl, { signal, onStall })
        .catch(withoutIfRefused),
      extras.saveIfMissing(track, signal).catch(withoutIfRefused),
    ]);

    const serverConverts = Boolean(server.get().converts);
    const quality = serverConverts ? settings.get().quality : 'original';
    const sound = platform.audio
      .downloadParts(track, { quality, serverConverts })
      .map(({ subPath, query, extension }, index) => ({
        url: api.mediaUrl(`/tracks/${track.id}${subPath}`, query),
        // The extension comes from the server's word for the container.
        name: `${index}.${extension.replace(/\W/g, '')}`,
      }));
    await folders.fill(sound, {
      signal,
      onProgress,
      onStall,
      resumeAs: {
        trackId: track.id,
        version: `${quality} ${serverConverts} ${track.sizeBytes}`,
      },
      onStored(stored) {
        const outdatedFolder = manifest.entries.get(track.id).folder;
        manifest.setState([track.id], {
          ...stored,
          state: 'done',
          fileNames: sound.map(({ name }) => name),
          quality,
        });
        return outdatedFolder && folders.remove(outdatedFolder);
      },
    });
  };
