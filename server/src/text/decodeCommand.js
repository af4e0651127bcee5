import { readFileSync } from 'node:fs';
import { decodeText } from './decodeText.js';

process.stdout.write(decodeText(readFileSync(process.argv[2])));
