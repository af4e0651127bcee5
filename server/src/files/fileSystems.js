// Types as `statfs` gives them, from linux/magic.h and OpenZFS.
const NATIVE = Object.values({
  btrfs: 0x9123683e,
  ext: 0xef53,
  f2fs: 0xf2f52010,
  overlay: 0x794c7630,
  tmpfs: 0x01021994,
  xfs: 0x58465342,
  zfs: 0x2fc12fc1,
});
const FAT = Object.values({ exfat: 0x2011bab0, fat: 0x4d44 });

/** Whether every change to a file, or to what a directory holds, is sure to show in its change time. */
export const keepsChangeTimes = type => NATIVE.includes(type);

export const isLocal = type => NATIVE.includes(type) || FAT.includes(type);
