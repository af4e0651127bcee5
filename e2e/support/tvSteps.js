import { expect } from '@playwright/test';
import { button } from './steps.js';

export const TV = { viewport: { width: 960, height: 540 } };

export const codeOn = (tv, label) =>
  tv
    .getByRole('group', { name: label })
    .getByText(/^[A-Z2-9]{6}$/)
    .innerText();

/** Presses one key of the remote, and waits for the control that should then have the focus. */
export async function pressTo(tv, key, name) {
  await tv.keyboard.press(key);
  await expect(tv.locator(':focus')).toHaveAccessibleName(name);
}

export async function signInTv(tv, server, person) {
  await tv.goto(`${server.origin}/tv`);
  const code = await codeOn(tv, 'TV code');
  await person.post('/api/auth/tv/approve', { code });
  await expect(button(tv, 'Start wave')).toBeFocused();
}
