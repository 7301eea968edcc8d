import { disc, group, linear, mix, path, radial } from '../../scripts/artwork/svg';
import { box } from './outlines';

/** A paper sweep's colour where the lamp falls, and away from it. */
const SWEEPS = {
  white: ['#ffffff', '#ffffff'],
  pearl: ['#f4f5f6', '#c3c8cf'],
  linen: ['#f0e8db', '#c4b59e'],
  stone: ['#c9c6c0', '#817e79'],
  mist: ['#dbe5ec', '#93a7b8'],
  sage: ['#d3dacd', '#8b9a87'],
  blush: ['#f0ddd5', '#c29f93'],
  slate: ['#66707d', '#1f242c'],
  charcoal: ['#45464b', '#0c0c0e'],
  navy: ['#344b70', '#0a1222'],
  forest: ['#35574a', '#0a1813'],
  walnut: ['#735540', '#1e130c'],
  wine: ['#66303c', '#1c0a0f'],
} as const;

export type Backdrop = keyof typeof SWEEPS;

export const BACKDROPS = Object.keys(SWEEPS) as Backdrop[];

export function drawBackdrop(backdrop: Backdrop, slant: number): string {
  const [lit, dim] = SWEEPS[backdrop];
  return (
    linear(
      'sweep',
      [slant, 1],
      [0, dim],
      [0.45, mix(lit, dim, 0.35)],
      [0.75, mix(lit, dim, 0.08)],
      [1, lit],
    ) + path(box(-500, -500, 1000, 1000), 'url(#sweep)')
  );
}

export const floorShadow =
  radial(
    'floor',
    {},
    [0, '#000000', 0.62],
    [0.3, '#000000', 0.36],
    [0.6, '#000000', 0.11],
    [0.8, '#000000', 0.03],
    [1, '#000000', 0],
  ) + group('translate(10 440) scale(1 0.12)', disc(370, 'url(#floor)'));
