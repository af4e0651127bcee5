// What debug builds of the phone app run: the product, with `npm run dev` as its demo server.
import '../src/platform/phone/polyfills.js';
import { DEFAULT_PORT } from '../protocol/server.js';
import { nativeLibraries } from '../src/platform/phone/nativeLibraries.js';
import { createPhonePlatform } from '../src/platform/phone/phonePlatform.js';
import { startPhoneApp } from '../src/platform/phone/startPhoneApp.jsx';

startPhoneApp({
  ...createPhonePlatform(nativeLibraries),
  demoServerUrl: `http://localhost:${DEFAULT_PORT}`,
});
