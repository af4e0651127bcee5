import copy from 'copy-to-clipboard';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export const sharing = {
  /** How `passOn` gets text to someone else: `copy` or `share`. */
  way: 'copy',
  passOn: text => copy(text, { format: 'text/plain', fallbackToPrompt: true }),

  async saveFile({ name, type, text }) {
    const href = URL.createObjectURL(new Blob([text], { type }));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
  },
};
