// For `node --import`: sharp fails to load, as it does on an old processor.
const { dlopen } = process;

process.dlopen = (module, file, ...flags) => {
  if (file.includes('sharp')) {
    throw new Error('Unsupported CPU');
  }
  return dlopen(module, file, ...flags);
};
