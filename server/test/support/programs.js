import which from 'which';

/** Options for a test that needs a program: it skips without it, except in CI. */
export const needsProgram = name => ({
  skip:
    !which.sync(name, { nothrow: true }) &&
    process.env.CI !== 'true' &&
    `${name} is not installed`,
});
