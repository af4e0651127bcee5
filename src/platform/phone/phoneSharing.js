// The share sheet takes a file as a URL, so its name keeps only what is safe in one.
const plainName = name => name.replace(/[^\p{L}\p{N}.-]+/gu, '_');

/** Text and files leave a phone through the system's share sheet. */
export const createPhoneSharing = (Share, clipboard, fs) => ({
  async copy(text) {
    clipboard.setString(text);
    return true;
  },

  way: 'share',
  passOn: message => Share.open({ message, failOnCancel: false }),

  async saveFile({ name, type, text }) {
    const path = `${fs.CachesDirectoryPath}/${plainName(name)}`;
    await fs.writeFile(path, text, 'utf8');
    await Share.open({
      url: encodeURI(`file://${path}`),
      type,
      failOnCancel: false,
    });
  },
});
