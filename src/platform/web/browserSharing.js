import copyToClipboard from 'copy-to-clipboard';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

const copy = async text =>
  copyToClipboard(text, { format: 'text/plain', fallbackToPrompt: true });

export const sharing = {
  /** Resolves to whether the text is on the clipboard. */
  copy,
  /** How `passOn` gets text to someone else: `copy` or `share`. */
  way: 'copy',
  passOn: copy,

  async saveFile({ name, type, text }) {
    const href = URL.createObjectURL(new Blob([text], { type }));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
  },
};
