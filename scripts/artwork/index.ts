import { join } from 'node:path';
import sharp from 'sharp';
import { drawFace, drawHourHand, drawMinuteHand, drawSecondHand } from './dial';
import { drawAdaptiveIcon, drawFavicon, drawIcon, drawMark, drawSplash } from './mark';

const DIAL_SIDE = 1000;

const asset = (name: string) => join(__dirname, '../../assets', name);
const render = (svg: string) => sharp(Buffer.from(svg));

const dialParts = {
  face: drawFace,
  hour: drawHourHand,
  minute: drawMinuteHand,
  second: drawSecondHand,
};

void Promise.all([
  // The App Store refuses an icon with an alpha channel.
  render(drawIcon(1024)).removeAlpha().toFile(asset('icon.png')),
  render(drawAdaptiveIcon(1024)).toFile(asset('adaptive-icon.png')),
  render(drawSplash(768)).toFile(asset('splash.png')),
  render(drawMark(128)).toFile(asset('mark.png')),
  render(drawFavicon(64)).toFile(asset('favicon.png')),
  ...Object.entries(dialParts).map(([name, draw]) =>
    render(draw(DIAL_SIDE))
      .webp({ quality: 72, effort: 6, smartSubsample: true })
      .toFile(asset(`dial/${name}.webp`)),
  ),
]);
