// A stored path is relative to its music folder, with "/" on every system. The folder itself is "".

export const childPath = (directory, name) =>
  directory && name ? `${directory}/${name}` : directory || name;

export const parentOf = path =>
  path.slice(0, Math.max(0, path.lastIndexOf('/')));

export const nameOf = path => path.slice(path.lastIndexOf('/') + 1);
