import { readFile, readdir } from 'node:fs/promises';
import { parseSync, types } from '@babel/core';
import { expect, test } from './support/fixtures.js';
import { tapSound } from './support/soundTap.js';
import { TV, pressTo, signInTv } from './support/tvSteps.js';

const ASSETS = new URL('../dist/assets/', import.meta.url);

const isTooNewForChromium87 = node =>
  node.extra?.topLevelAwait ||
  types.isStaticBlock(node) ||
  (types.isBinaryExpression(node) && types.isPrivateName(node.left)) ||
  (types.isRegExpLiteral(node) && /[dv]/.test(node.flags));

// Runs in the page.
function removeWhatChromium87Lacks() {
  const forLists = 'at findLast findLastIndex toReversed toSorted with';
  const newer = [
    [Array.prototype, `${forLists} toSpliced`],
    [Object.getPrototypeOf(Uint8Array.prototype), forLists],
    [String.prototype, 'at isWellFormed toWellFormed'],
    [Object, 'hasOwn groupBy'],
    [Promise, 'withResolvers'],
    [AbortSignal, 'abort any timeout'],
    [AbortSignal.prototype, 'reason throwIfAborted'],
    [Element.prototype, 'checkVisibility'],
    [window, 'structuredClone reportError'],
  ];
  for (const [owner, names] of newer) {
    names.split(' ').forEach(name => delete owner[name]);
  }
}

test('a TV whose browser lacks the newer built-ins plays the wave', async ({
  server,
  openDevice,
}) => {
  const tv = await openDevice(TV);
  await tv.addInitScript(removeWhatChromium87Lacks);
  const sound = await tapSound(tv);
  await signInTv(tv, server, await server.addUser());
  await pressTo(tv, 'Enter', 'Pause');
  await sound.expectSound();
  await expect(tv.getByText('may be too old')).toHaveCount(0);
});

// A lower build target would see to this, but also rewrites every private field, for 10 KB.
test('the built scripts hold no syntax that such a TV cannot parse', async () => {
  const scripts = (await readdir(ASSETS)).filter(name => name.endsWith('.js'));
  const tooNew = [];
  for (const name of scripts) {
    const source = await readFile(new URL(name, ASSETS), 'utf8');
    const { program } = parseSync(source, { configFile: false });
    types.traverseFast(program, node => {
      if (isTooNewForChromium87(node)) {
        tooNew.push(`${node.type} in ${name}`);
      }
    });
  }
  expect(scripts).not.toEqual([]);
  expect(tooNew).toEqual([]);
});

test('a browser that cannot run the script says so', async ({ page }) => {
  await page.route('**/*.js', route => route.abort());
  await page.goto('/');
  await page.evaluate(() =>
    document.getAnimations().forEach(wait => wait.finish()),
  );
  await expect(page.getByText('may be too old')).toBeVisible();
});
