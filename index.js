import './src/platform/phone/polyfills.js';
import { createPhonePlatform } from './src/platform/phone/phonePlatform.js';
import { startPhoneApp } from './src/platform/phone/startPhoneApp.jsx';

startPhoneApp(createPhonePlatform());
