import { WAVE } from '../../src/downloads/subjects.js';
import { json, manyTracks, refusal } from '../downloads/support/traveller.js';
import { numbers, playingWave } from './support/waveListener.js';

const subject = (kind, id) => ({ kind, id, name: 'It' });
const isSounding = phone => phone.platform.audio.inspect().state === 'playing';

describe('what is kept out of a playing wave', () => {
  it.each([
    ['track', '103', {}],
    ['album', '77', { albumId: '77' }],
    ['artist', '77', { artistId: '77' }],
    ['artist', '78', { credits: [{ id: '1' }, { id: '78' }] }],
    ['genre', 'Polka', { genres: ['Folk', 'Polka'] }],
  ])(
    'leaves as %s %s, though it was moved and the server fails',
    async (kind, id, fields) => {
      const phone = await playingWave({
        fieldsOf: each => each === 103 && fields,
      });
      await phone.act(({ player }) =>
        player.move(player.state.get().items[3].id, 1),
      );
      const recover = phone.answer(/events|wave/, () =>
        refusal(500, 'server_fault'),
      );
      await phone.act(({ wave }) => wave.keepOut(subject(kind, id)));
      expect(phone.queuedIds()).toEqual([
        ...numbers(100, 3),
        ...numbers(104, 6),
      ]);

      recover();
      await phone.wait(30_000);
      expect(phone.standIn.events()).toMatchObject([
        {
          kind: 'mark',
          subject: kind,
          subjectId: id.toLowerCase(),
          field: 'keptOut',
          value: true,
        },
      ]);
    },
  );

  it('leaves with one star, which lets the playing track finish', async () => {
    const phone = await playingWave();
    await phone.act(({ marks }) =>
      numbers(100, 2).forEach(id => marks.track.rating.set({ id }, 20)),
    );
    expect(phone.queuedIds().slice(0, 2)).toEqual(['100', '102']);
  });

  it('stays where the listener added it by hand', async () => {
    const phone = await playingWave();
    await phone.act(({ player }) => player.playNext(manyTracks(1, 7)));
    await phone.act(({ wave }) => wave.keepOut(subject('track', '7')));
    expect(phone.queuedIds()[1]).toBe('7');
  });

  it.each([
    ['playing', true, 'track', '100', '101'],
    ['paused', false, 'track', '100', '101'],
    ['playing with nothing else queued', true, 'artist', '77', '200'],
    ['paused with nothing else queued', false, 'artist', '77', '200'],
  ])('gives way while %s, with no skip', async (_, plays, kind, id, nextId) => {
    const phone = await playingWave({
      fieldsOf: each => each < 200 && { artistId: '77' },
    });
    await phone.act(({ player }) => plays || player.pause());
    await phone.act(({ wave }) => wave.keepOut(subject(kind, id)));
    expect([phone.queuedIds()[0], phone.currentId()]).toEqual([nextId, nextId]);
    expect(isSounding(phone)).toBe(plays);
    expect(phone.sentKinds()).toEqual(['mark']);
  });

  it('is picked again once spoken word is no longer let in', async () => {
    const phone = await playingWave();
    const nextAfter = async letIn => {
      phone.answer(/default-keep-outs/, () =>
        json({ items: [{ kind: 'spoken', letIn }] }),
      );
      phone.platform.push.emit({ type: 'changed', topic: 'keepOuts' });
      await phone.wait(3000);
      return phone.queuedIds()[1];
    };
    expect([await nextAfter(true), await nextAfter(false)]).toEqual([
      '101',
      '200',
    ]);
  });

  it('follows another device, also through a restart offline', async () => {
    const phone = await playingWave();
    const announce = async (...targets) => {
      const items = targets.map(target => ({ kind: 'track', target }));
      phone.answer(/keep-outs/, () => json({ items }));
      phone.platform.push.emit({ type: 'changed', topic: 'keepOuts' });
      await phone.wait(3000);
    };
    const offlineIds = async () => {
      await phone.setNetwork({ connected: false });
      await phone.restart();
      await phone.act(({ wave }) => wave.start());
      return [...new Set(phone.queuedIds())].sort();
    };
    phone.offerWave(manyTracks(3, 100));
    await phone.download(WAVE);
    await announce('101');
    expect(phone.queuedIds()).not.toContain('101');
    expect(await offlineIds()).toEqual(['100', '102']);

    await phone.setNetwork({ connected: true });
    await announce();
    expect(await offlineIds()).toEqual(numbers(100, 3));
  });

  it('can be chosen offline, and undone', async () => {
    const phone = await playingWave();
    phone.offerWave(manyTracks(3));
    await phone.download(WAVE);
    await phone.setNetwork({ connected: false });
    await phone.act(({ wave }) => wave.keepOut(subject('track', '1001')));
    expect(phone.queuedIds()).not.toContain('1001');
    await phone.act(({ toasts }) => toasts.current.get().undo());
    await phone.act(({ wave }) => wave.start());
    expect(phone.queuedIds()).toContain('1001');
  });

  it('stays out of batches that the server picks before it has heard', async () => {
    const phone = await playingWave();
    phone.answer(/events/, () => refusal(500, 'server_fault'));
    await phone.act(({ wave }) => wave.keepOut(subject('track', '200')));
    phone.platform.push.emit({ type: 'changed', topic: 'keepOuts' });
    await phone.act(({ player }) => player.clearUpcoming());
    expect(phone.queuedIds()).toEqual(['100', ...numbers(201, 9)]);
  });
});
