// Redraws the iOS icons from assets/icon.svg: node dev/drawIosIcons.js
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const CATALOGUE = 'ios/Woodnote/Images.xcassets';
const WATCH_ICON =
  'ios/WoodnoteWatch/Assets.xcassets/AppIcon.appiconset/icon.png';
const APP_ICON_PIXELS = 1024;
const LAUNCH_ICON_POINTS = 112;

const rounded = await readFile('assets/icon.svg', 'utf8');
// iOS rounds the corners itself, and supplies the ground of dark and tinted icons.
const square = rounded.replace(/ rx="\d+"/, '');
const markAlone = rounded.replace(/<rect id="ground".*?\/>/, '');

const draw = (svg, pixels) => sharp(Buffer.from(svg)).resize(pixels);
const appIcon = name => `${CATALOGUE}/AppIcon.appiconset/${name}.png`;

await Promise.all([
  draw(square, APP_ICON_PIXELS).removeAlpha().toFile(appIcon('light')),
  draw(square, APP_ICON_PIXELS).removeAlpha().toFile(WATCH_ICON),
  draw(markAlone, APP_ICON_PIXELS).toFile(appIcon('dark')),
  draw(markAlone, APP_ICON_PIXELS)
    .flatten()
    .greyscale()
    .toFile(appIcon('tinted')),
  ...[2, 3].map(scale =>
    draw(rounded, LAUNCH_ICON_POINTS * scale).toFile(
      `${CATALOGUE}/LaunchIcon.imageset/icon@${scale}x.png`,
    ),
  ),
]);
