import { createTraveller } from '../downloads/support/traveller.js';
import { signIn } from '../support/standInDevice.js';

it('has marked answers at the next start, stale, and for that user alone', async () => {
  const phone = await createTraveller();
  const ask = (name, meta) =>
    phone.listener.queryClient.fetchQuery({
      queryKey: [name],
      queryFn: () => name,
      meta,
    });
  const found = name =>
    phone.listener.queryClient.getQueryCache().find({ queryKey: [name] });
  await ask('shelf', { saved: true });
  await ask('search');

  await phone.restart();
  expect(found('shelf').state.data).toBe('shelf');
  expect(found('shelf').isStaleByTime(30_000)).toBe(true);
  expect(found('search')).toBeUndefined();
  await signIn(phone.services, 'owner');
  expect(found('shelf')).toBeUndefined();
});
