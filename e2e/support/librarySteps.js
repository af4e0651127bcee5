import { expect } from '@playwright/test';
import { button, buttonOrLink } from './steps.js';

const MENU_PREFIX = 'More for ';

/** A row or tile, whose name runs on with its caption. */
export const item = (page, title) =>
  buttonOrLink(page, new RegExp(`^${title}( |$)`));
/** A row of a table, once it has loaded. */
export const row = (page, title) =>
  page.getByRole('row').filter({ has: button(page, MENU_PREFIX + title) });
export const menuItem = (page, name) =>
  page.getByRole('menuitem', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

async function chooseInMenu(page, action) {
  await buttonOrLink(page.getByRole('dialog'), action)
    .or(menuItem(page, action))
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function chooseAction(page, title, action) {
  await button(page, MENU_PREFIX + title).click();
  await chooseInMenu(page, action);
}

/** A tile has no button for its menu. */
export async function chooseTileAction(page, title, action) {
  await item(page, title).click({ button: 'right' });
  await chooseInMenu(page, action);
}

export const expectPlaying = (page, title) =>
  expect(button(page, `Now playing: ${title}`)).toBeVisible();

/** Asserts on the mounted rows' titles, top first. Rows are recycled, so their order in the page says nothing. */
export const expectTitles = page =>
  expect.poll(() =>
    button(page, new RegExp(`^${MENU_PREFIX}`)).evaluateAll(
      (menus, prefix) =>
        menus
          .sort(
            (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
          )
          .map(menu => menu.ariaLabel.replace(prefix, '')),
      MENU_PREFIX,
    ),
  );
