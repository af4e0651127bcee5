export const createMmkvKeyValue = mmkv => ({
  get: key => mmkv.getString(key) ?? null,
  set: (key, text) => mmkv.set(key, text),
  remove: key => mmkv.delete(key),
  keys: () => mmkv.getAllKeys(),
});

const entryFor = name => ({ service: `app.woodnote/${name}` });

export const createKeychainSecrets = keychain => ({
  async get(name) {
    // Android can lose the key that an entry was sealed with. Signing in again replaces the entry.
    const entry = await keychain
      .getGenericPassword(entryFor(name))
      .catch(() => false);
    return entry ? entry.password : null;
  },
  async set(name, text) {
    await keychain.setGenericPassword(name, text, {
      ...entryFor(name),
      // Readable while music plays on a locked phone, and never restored to another device.
      accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async remove(name) {
    await keychain.resetGenericPassword(entryFor(name));
  },
});
