import './src/platform/phone/polyfills.js';
import { nativeLibraries } from './src/platform/phone/nativeLibraries.js';
import { createPhonePlatform } from './src/platform/phone/phonePlatform.js';
import { startPhoneApp } from './src/platform/phone/startPhoneApp.jsx';

startPhoneApp(createPhonePlatform(nativeLibraries));
