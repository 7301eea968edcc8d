import { cos, mix } from '../../scripts/artwork/svg';

/** From deepest shadow to highlight. */
const METALS = {
  steel: ['#16181c', '#62666d', '#b9bdc3', '#ffffff'],
  titanium: ['#17181a', '#4f5154', '#8f9193', '#dcdddd'],
  gold: ['#33200a', '#96702a', '#dfbb68', '#fff6d2'],
  rose: ['#2e1b12', '#94674e', '#deb294', '#fff3e6'],
  ceramic: ['#020203', '#111214', '#26282c', '#7b7f87'],
  blued: ['#060b24', '#0f1f5c', '#1c3a9c', '#4169d8'],
};

export type Metal = keyof typeof METALS;

/** The metal's colour under a light from 0 to 1. */
export function tone(metal: Metal, light: number): string {
  const at = Math.min(Math.max(light, 0), 0.999) * 3;
  const [from = '', to = ''] = METALS[metal].slice(Math.floor(at));
  return mix(from, to, at % 1);
}

/** A mirror finish shows the studio itself: bright soft boxes, and sudden dark between them. */
export const polished = (facing: number) =>
  0.56 +
  0.43 *
    Math.tanh(
      1.7 * cos(2 * facing + 70) + 0.9 * cos(5 * facing + 20) + 0.5 * cos(facing + 40) + 0.55,
    );

export const satin = (facing: number) =>
  0.66 + 0.19 * cos(2 * facing + 80) + 0.09 * cos(facing + 40);

/** Lightens a colour, or darkens it when the amount is negative. */
export const shade = (colour: string, amount: number) =>
  mix(colour, amount > 0 ? '#ffffff' : '#000000', Math.abs(amount));

export const isPale = (colour: string) => parseInt(colour.slice(3, 5), 16) > 150;

/** The colour of print that reads on a ground. */
export const inkOn = (ground: string) => (isPale(ground) ? '#17181b' : '#eef0f2');

/** The colour under more or less light, which keeps its hue where `shade` would wash it out. */
export const expose = (colour: string, gain: number) =>
  `#${Buffer.from(Buffer.from(colour.slice(1), 'hex').map((channel) => Math.min(channel * gain, 255))).toString('hex')}`;
