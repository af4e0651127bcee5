export const titlesFor = async person =>
  (await person.get('/api/tracks')).body.items.map(({ title }) => title);

export const like = (person, track) =>
  person.post('/api/events', {
    events: [
      {
        id: `like-${track.id}`,
        trackId: track.id,
        kind: 'like',
        at: new Date().toISOString(),
      },
    ],
  });

/** The statuses of a device's token, its stream link and its cover link. */
export async function reachOf({ server, tracks }, device) {
  const answers = await Promise.all([
    device.get('/api/tracks'),
    server.nobody.get(
      `/api/tracks/${tracks.main.id}/stream?key=${device.mediaKey}`,
    ),
    server.nobody.get(`${tracks.main.artworkUrl}&key=${device.mediaKey}`),
  ]);
  return answers.map(({ status }) => status);
}
