// A stored path is relative to its music folder, with "/" on every system. The folder itself is "".

export const parentOf = path =>
  path.slice(0, Math.max(0, path.lastIndexOf('/')));

export function childPath(directory, name) {
  if (name.startsWith('../')) {
    return childPath(parentOf(directory), name.slice('../'.length));
  }
  return directory && name ? `${directory}/${name}` : directory || name;
}

export const nameOf = path => path.slice(path.lastIndexOf('/') + 1);
