import { composeDemoMusic } from '../../dev/demoMusic/composeDemoMusic.js';
import { copyDemoToSampleMusic } from '../../dev/sampleMusic.js';

export default async function prepareMusic() {
  await composeDemoMusic().everything;
  await copyDemoToSampleMusic();
}
