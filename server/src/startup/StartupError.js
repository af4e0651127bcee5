/** A reason for not starting that the person at the shell can put right. */
export class StartupError extends Error {}
