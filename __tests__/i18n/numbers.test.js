import times from 'lodash/times.js';
import { i18n } from '../../src/i18n/index.js';

const progress = done => i18n.t('downloads:someOf', { done, total: 12_000 });

test('a count that keeps changing needs only one formatter', () => {
  expect(progress(1500)).toBe('1,500 of 12,000 downloaded');
  const made = jest.spyOn(Intl, 'NumberFormat');
  times(50, progress);
  expect(made).not.toHaveBeenCalled();
});

test('a share is written as a percentage', () => {
  expect(i18n.format(0.62, 'number(style: percent)', 'en')).toBe('62%');
});
