import { buffer } from 'node:stream/consumers';
import { decodeText } from './decodeText.js';

process.stdout.write(decodeText(await buffer(process.stdin)));
