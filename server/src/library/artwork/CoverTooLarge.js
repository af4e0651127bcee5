/** Reading or scaling this cover would take more memory than a small server has. */
export class CoverTooLarge extends Error {}
