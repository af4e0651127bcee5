import memoize from 'lodash/memoize.js';
import { genreKey } from './genreKey.js';

const anyOf = names => names.split(/,\s*/).map(genreKey).join('|');

// These count within a longer name too, as in "Kinderhörspiel" or "Audiobooks".
const SPEECH_STEMS = anyOf(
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
const SPEECH_NAMES = anyOf(
  `speech, speeches, lecture, lectures, interview, interviews, sermon, sermons, poetry, talk, talk radio,
  radio play, radio plays, stand-up, lesung, vortrag, sprache, parlato, речь`,
);
const SPOKEN = new RegExp(`${SPEECH_STEMS}|^(${SPEECH_NAMES})$`);

/** Whether a genre or a type of release stands for an audiobook, a podcast or other speech. */
export const meansSpeech = memoize(name => SPOKEN.test(genreKey(name)));

// These count within a longer word too, as in "Weihnachtslieder".
const CHRISTMAS_STEMS =
  /christmas|\bx-?mas\b|weihnacht|\bkerst(?!in)|navidad|navideñ|villancico|natalizi|natalin[ao]s?\b|\bjoulu|\bjul(e?musi[ck]|e?s[aå]ng|låt)|jóla|kol[eę]d[ay]|bożonarodz|boże narodz|váno[cč]|viano[cč]|karácsony|crăciun|colind|božić|рождеств(о|енск(ая|ие))|різдв|χριστο[υύ]γενν|クリスマス|圣诞|聖誕|크리스마스|캐[롤럴]/;
// These are also part of other names, as in "Billie Holiday" and "Noel Coward".
const CHRISTMAS_NAMES =
  /^(holidays?( music| songs| pop| jazz)?|carols?|jul|jól|(.+ d[ei] )?(no[eë]l|natale?|nadal))$/;

/** Whether a genre, or a word that a rule looks for, stands for Christmas music. */
export const meansChristmas = memoize(name => {
  const plain = name.normalize('NFKC').toLowerCase();
  return CHRISTMAS_STEMS.test(plain) || CHRISTMAS_NAMES.test(plain);
});
