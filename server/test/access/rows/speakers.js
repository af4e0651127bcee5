import { after } from 'node:test';
import { addSpeaker, castTrack } from '../../support/testSpeaker.js';
import { forAnyone, forMembers } from '../answers.js';

const speakers = [];
after(() => speakers.forEach(speaker => speaker.switchOff()));

async function newSpeaker({ server }) {
  speakers.push(await addSpeaker(server, { name: `Room ${speakers.length}` }));
  return speakers.at(-1);
}

async function castOf(household, person) {
  const speakerId = (await newSpeaker(household)).id;
  const own = await person.post('/api/casts', { speakerId });
  return own.body.id ?? castOf(household, household.member);
}

function aboutCast(route, status, body) {
  const requestFor = id => ({
    path: route.split(' ')[1].replace(':id', id),
    body,
  });
  return [
    {
      route,
      about: 'your own',
      request: (household, person) =>
        castOf(household, person).then(requestFor),
      answers: forMembers(status),
    },
    {
      route,
      about: "another device's",
      request: household =>
        castOf(household, household.member).then(requestFor),
      answers: forMembers(404),
    },
  ];
}

function aboutLink(file, routeFile = file) {
  const route = `GET /api/speaker-links/:token/${routeFile}`;
  let casting;
  return [
    {
      route,
      about: 'as sent to a speaker',
      async request(household) {
        const { member, tracks } = household;
        casting ??= castTrack(
          member,
          await newSpeaker(household),
          tracks.private,
        );
        return { path: new URL(file, (await casting).url).pathname };
      },
      answers: forAnyone(200),
    },
    {
      route,
      about: 'made up',
      request: () => ({ path: `/api/speaker-links/${'0'.repeat(32)}/${file}` }),
      answers: forAnyone(404),
    },
  ];
}

export const rows = [
  { route: 'GET /api/speakers', answers: forMembers(200) },
  {
    route: 'POST /api/casts',
    request: async household => ({
      body: { speakerId: (await newSpeaker(household)).id },
    }),
    answers: forMembers(201),
  },
  ...aboutCast('GET /api/casts/:id', 200),
  ...aboutCast('PUT /api/casts/:id', 200, {
    revision: 1,
    fromIndex: 0,
    trackIds: [],
  }),
  ...aboutCast('POST /api/casts/:id/rejoin', 200),
  ...aboutCast('DELETE /api/casts/:id', 204),
  ...aboutLink('track.wav', 'track.:extension'),
  ...aboutLink('cover.jpg'),
];
