/**
 * The status that each role gets. `tv` is a shared screen signed in as the
 * owner, and `visitor` is at a party that is open to the main folder.
 * Spread one of these and override a role where a route differs.
 */
export const forListeners = status => ({
  nobody: 401,
  visitor: 403,
  guest: status,
  member: status,
  otherMember: status,
  tv: status,
  owner: status,
});

export const forAnyone = status => ({
  ...forListeners(status),
  nobody: status,
  visitor: status,
});
export const forMembers = status => ({ ...forListeners(status), guest: 403 });
export const forOwnDevices = status => ({ ...forMembers(status), tv: 403 });
export const forOwner = status => ({ ...forListeners(403), owner: status });

/** For a thing that only one role can see. */
export const seenOnlyBy = (role, status) => ({
  ...forListeners(404),
  [role]: status,
});

/** Three rows for a route about a track, or about its album, artist or cover: one for each folder. */
export const inEachFolder = (route, requestFor, status = 200) =>
  Object.entries({
    main: { ...forListeners(status), guest: 404 },
    private: seenOnlyBy('member', status),
    demo: seenOnlyBy('guest', status),
  }).map(([folder, answers]) => ({
    route,
    about: `the ${folder} folder`,
    request: (household, person) =>
      requestFor(household.tracks[folder], person),
    answers,
  }));

export const notOnTv = row => ({
  ...row,
  answers: { ...row.answers, tv: 403 },
});
