import memoize from 'lodash/memoize.js';
import { extensionOf } from '../files/fileKinds.js';
import { genreKey } from './genres.js';

const anyOf = names => names.split(/,\s*/).map(genreKey).join('|');

// These count within a longer name too, as in "Kinderhörspiel" or "Audiobooks".
const UNMISTAKABLE = anyOf(
  `audiobook, spoken, podcast, audio drama, audio play, audio theat, radio drama, radio theat, stand-up comedy,
  hörbuch, hoerbuch, hoerbuecher, hörspiel, hoerspiel, gesprochen, luisterboek, audioboek, hoorspel, gesproken,
  livre audio, livres audio, audiolivre, balado, audiolibr, audiolivro, audiollibre, radioteatro, radiodramma,
  palabra hablada, ljudbok, ljudböcker, lydbok, lydbøker, lydbog, lydbøger, hørespill, äänikirj, kuunnelma,
  hljóðbók, słuchowisk, podkast, audioknih, mluvené slovo, hovorené slovo, hangoskönyv, carte audio, sesli kitap,
  аудиокниг, аудіокниг, аудиоспектакл, радиоспектакл, подкаст, ηχητικό βιβλίο, ספר מוקלט, كتاب صوتي, كتب صوتية,
  بودكاست, ऑडियोबुक, オーディオブック, ポッドキャスト, 朗読, ドラマCD, 落語, 有声书, 有声读物, 有声小说, 有聲書, 播客,
  广播剧, 评书, 相声, 오디오북, 팟캐스트`,
);
// These are also part of the names of music, as in "Radio Playlist".
const WHOLE_NAMES = anyOf(
  `speech, speeches, lecture, lectures, interview, interviews, sermon, sermons, poetry, talk, talk radio,
  radio play, radio plays, stand-up, lesung, vortrag, sprache, parlato, речь`,
);
const SPOKEN = new RegExp(`${UNMISTAKABLE}|^(${WHOLE_NAMES})$`);
export const meansSpeech = memoize(name => SPOKEN.test(genreKey(name)));

/** Whether a track is an audiobook, a podcast or other speech, by its genres, its release's types or its kind of file. */
export const isSpokenWord = (path, { genres = [], releaseTypes = [] }) =>
  extensionOf(path) === 'm4b' ||
  genres.some(meansSpeech) ||
  releaseTypes.some(meansSpeech);
