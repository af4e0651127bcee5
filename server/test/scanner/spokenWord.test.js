import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isSpokenWord } from '../../src/tags/spokenWord.js';

const isSpokenGenre = genre => isSpokenWord('a.mp3', { genres: [genre] });

describe('spoken word', () => {
  it('is told by its genre, however that is spelled', () => {
    const genres = `Audio Books, AUDIOBOOK, Books & Spoken, Spoken-Word, Speech, Podcasts, Hörbücher, Hoerspiel,
      Kinderhörspiel, Livre audio, Audiolibros, Lydbøger, Äänikirja, Аудиокнига, オーディオブック, 有声书, 오디오북`;
    assert.deepEqual(
      genres.split(/,\s*/).filter(genre => !isSpokenGenre(genre)),
      [],
    );
  });

  it('is told by its release type or its kind of file', () => {
    for (const type of [
      'audiobook',
      'spokenword',
      'audio drama',
      'interview',
    ]) {
      assert.ok(
        isSpokenWord('a.flac', { genres: [], releaseTypes: ['other', type] }),
      );
    }
    assert.ok(isSpokenWord('Book/Part 1.M4B', { genres: ['Fantasy'] }));
  });

  it('leaves music alone', () => {
    const genres = [
      'Comedy Rock',
      'Talking Blues',
      'Radio Playlist',
      'Dub Poetry',
      'Balada',
      'Audiophile',
      'Rap',
    ];
    assert.deepEqual(genres.filter(isSpokenGenre), []);
    assert.ok(
      !isSpokenWord('Podcast.m4b/a.m4a', {
        genres: [],
        releaseTypes: ['live'],
      }),
    );
  });
});
