import { connectAs } from '../support/testSocket.js';

/** Two devices of a new member, online. The options are for the second, which can `connectAgain`. */
export async function twoDevices(
  server,
  { url = server.url, sharedScreen, ...options } = {},
) {
  const member = await server.addUser();
  const other = await server.addSession(member.user.id, { sharedScreen });
  const connectAgain = given => connectAs(other, server.url, given);
  return [
    await connectAs(member, server.url),
    { ...(await connectAs(other, url, options)), connectAgain },
  ];
}
