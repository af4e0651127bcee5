import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createLineMatcher } from '../../src/scanner/playlists/matchLines.js';
import { asM3u } from '../../src/scanner/playlists/playlistFormats.js';
import { playlistLines } from '../../src/scanner/playlists/playlistLines.js';

const PATHS = [
  'Ash/Hits/01.mp3',
  'Ash/Hits/02 Été.mp3',
  'Ash/Hits/02 Été.flac',
  'Elm/Hits/02 Été.mp3',
  'Elm/Live/100% Wool #2.ogg',
  'Elm/Live/Left%20Alone.mp3',
  'Intro.mp3',
  'Señor/Mañana.mp3',
  'Señor/Sábana.mp3',
  'Señor/Søbana.mp3',
  'Señor/雨.mp3',
];
const matchIn = createLineMatcher(
  PATHS.map(path => ({ id: path, path, formerPaths: [], available: true })),
);
const match = line => matchIn('Lists/Mix.m3u', line);

describe('playlist lines', () => {
  it('are told from comments, even where a folder starts with "#"', () => {
    const content =
      '#EXTM3U\r\n#EXTINF:1,a.mp3\r\n\r\n a.mp3 \r\n#old.mp3\r\n#1 Singles/b.mp3\r\n\x1a';
    assert.deepEqual(playlistLines(asM3u(Buffer.from(content))), [
      'a.mp3',
      '#1 Singles/b.mp3',
    ]);
  });

  it('are the same in every format of playlist', () => {
    const expected = ['Ash/Hits/02 Été.mp3', 'Elm/Live/100% Wool #2.ogg'];
    const [one, two] = expected;
    const asUrl = path => path.split('/').map(encodeURIComponent).join('/');
    for (const content of [
      `[playlist]\r\nFile10=${two}\r\nTitle10=a.mp3\r\nfile2 = ${one}\r\nVersion=2`,
      `\ufeff<?xml version="1.0"?><playlist xmlns="http://xspf.org/ns/0/"><location>Intro.mp3</location><trackList>
        <track><title>R&amp;B</title><location> file:///m/${asUrl(one)} </location></track>
        <track><location>../${asUrl(two)}</location><location>Intro.mp3</location></track></trackList></playlist>`,
      `<?wpl version="1.0"?><smil><body><seq><media src="..\\Ash\\Hits\\02 &#201;té.mp3"/>
        <!-- <media src="Intro.mp3"/> --><media tid="{1}" src="D:/${two}"/></seq></body></smil>`,
      `<ASX version="3.0"><Entry><Title>R & B</Title><Ref HREF="${one}"/></ENTRY><entry><ref href="${two}"/></entry></asx>`,
      `<WinampXML><playlist><entry Playstring="file:${one}"/><entry Playstring="file:${two}"/></playlist></WinampXML>`,
    ]) {
      assert.deepEqual(
        playlistLines(asM3u(Buffer.from(content))).map(match),
        expected,
        content,
      );
    }
  });

  it('find their track from any computer, in any style', () => {
    const styles = [
      path => path,
      path => `"${path}"`,
      path => path.replaceAll('/', '\\'),
      path => path.normalize('NFD'),
      path => path.toUpperCase(),
      path => `file:///${encodeURI(path).replaceAll('#', '%23')}`,
    ];
    const property = fc.property(
      fc.constantFrom(...PATHS),
      fc.constantFrom(
        '',
        '../',
        './',
        '/home/owner/Music/',
        'D:/My Music/',
        '//nas/share/',
      ),
      fc.constantFrom(...styles),
      (path, root, style) => assert.equal(match(style(root + path)), path),
    );
    fc.assert(property, { seed: 2, numRuns: 300 });
  });

  it('find a track that changed format, or that only one name fits', () => {
    assert.equal(match('Ash/Hits/01.wma'), 'Ash/Hits/01.mp3');
    assert.equal(match('100% Wool #2.ogg'), 'Elm/Live/100% Wool #2.ogg');
  });

  it('find a track whose accents were lost to another code page', () => {
    for (const line of ['D:\\Seńor\\Mańana.mp3', '../Se?or/Ma?ana.mp3']) {
      assert.equal(match(line), 'Señor/Mañana.mp3');
    }
  });

  it('stay unmatched rather than find the wrong track', () => {
    for (const line of [
      'Oak/Hits/01.mp3',
      'Hits/02 Été.mp3',
      'http://radio.example/Intro.mp3',
      '../../secret.txt',
      'Intro',
      'Señor/S?bana.mp3',
      'Señor/雪.mp3',
    ]) {
      assert.equal(match(line), undefined, line);
    }
  });
});
