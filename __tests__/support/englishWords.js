// For tests that word something without starting the app, which would load its language.
import * as words from '../../src/i18n/en/index.js';
import { addWords } from '../../src/i18n/index.js';

addWords('en', words);
