const holdsFiles = ({ dataTransfer }) => dataTransfer.types.includes('Files');

/** Files that a listener hands to the app. */
export const filePicker = {
  /** Calls `onFiles` only if some are chosen. */
  choose(onFiles) {
    const input = document.createElement('input');
    Object.assign(input, {
      type: 'file',
      multiple: true,
      onchange: () => onFiles([...input.files]),
    }).click();
  },

  /** Takes files that are dropped anywhere on the page, until the function that it returns is called. */
  watchDrops({ onHover, onFiles }) {
    const handlers = {
      dragover: () => onHover(true),
      dragleave: ({ relatedTarget }) => onHover(relatedTarget !== null),
      drop({ dataTransfer }) {
        onHover(false);
        onFiles([...dataTransfer.files]);
      },
    };
    function handle(event) {
      if (holdsFiles(event)) {
        event.preventDefault();
        handlers[event.type](event);
      }
    }
    const types = Object.keys(handlers);
    types.forEach(type => document.addEventListener(type, handle));
    return () =>
      types.forEach(type => document.removeEventListener(type, handle));
  },

  /** The only file, or a ZIP of them all. Rejects if one cannot be read, as a dropped folder cannot. */
  async asOneFile(files) {
    if (files.length === 1) {
      const reader = files[0].stream().getReader();
      await reader.read();
      await reader.cancel();
      return files[0];
    }
    const { downloadZip } = await import('client-zip');
    return downloadZip(files).blob();
  },
};
