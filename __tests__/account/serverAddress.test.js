import fc from 'fast-check';
import { readServerAddress } from '../../src/account/serverAddress.js';

describe('a typed server address', () => {
  it.each([
    'nas:4533',
    'http://nas:4533/',
    'HTTP://NAS:4533',
    '  nas:4533// ',
    '<http://nas:4533>.',
    'ｎａｓ：４５３３',
  ])('reads %j as the clean one', typed =>
    expect(readServerAddress(typed)).toEqual({
      origins: ['http://nas:4533'],
      paths: [''],
      inviteCode: null,
      resetCode: null,
    }),
  );

  it('tries https first where there is neither scheme nor port', () =>
    expect(readServerAddress('Music.Example').origins).toEqual([
      'https://music.example',
      'http://music.example:4440',
      'http://music.example',
    ]));

  it('never falls back to http from a typed https', () =>
    expect(readServerAddress('https://nas').origins).toEqual(['https://nas']));

  it('keeps an IPv6 address whole', () =>
    expect(readServerAddress('[::1]:4533').origins).toEqual([
      'http://[::1]:4533',
    ]));

  it('takes the code and the base path from an invite link', () =>
    expect(
      readServerAddress('https://nas/Music/invite/K7M2QX/?from=chat#top'),
    ).toEqual({
      origins: ['https://nas'],
      paths: ['/Music', '/music', ''],
      inviteCode: 'K7M2QX',
      resetCode: null,
    }));

  it('takes the code from a reset link', () =>
    expect(readServerAddress('nas:4533/music/reset/K7M2QX')).toMatchObject({
      paths: ['/music', ''],
      inviteCode: null,
      resetCode: 'K7M2QX',
    }));

  it.each([
    '',
    '   ',
    'ftp://nas',
    'file:///music',
    'my nas',
    'nas:port',
    'nas:99999',
    'http://',
  ])('refuses %j', typed => expect(readServerAddress(typed)).toBeNull());

  it('gives only http origins, whatever is typed', () =>
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.webUrl()),
        typed => {
          for (const origin of readServerAddress(typed)?.origins ?? []) {
            expect(origin).toMatch(/^https?:\/\/[^/@]+$/);
          }
        },
      ),
      { seed: 3, numRuns: 500 },
    ));
});
