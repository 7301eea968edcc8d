import { cos, path, polar, repeat, stroked } from '../../scripts/artwork/svg';
import { type Metal, polished, tone } from './metals';

/** How far a shape reaches from its centre in each direction. */
export type Outline = (degrees: number) => number;

const STEP = 2;

export const circle =
  (r: number): Outline =>
  () =>
    r;

/** Pairs of parallel sides, each a direction and a distance, with corners that tighten as `power` rises. */
export const rounded =
  (power: number, ...sides: [number, number][]): Outline =>
  (degrees) =>
    sides.reduce(
      (sum, [towards, distance]) => sum + Math.abs(cos(degrees - towards) / distance) ** power,
      0,
    ) **
    (-1 / power);

function facing(outline: Outline, degrees: number): number {
  const slope = ((outline(degrees + 0.5) - outline(degrees - 0.5)) * 180) / Math.PI;
  return degrees - (Math.atan2(slope, outline(degrees)) * 180) / Math.PI;
}

export const inset =
  (outline: Outline, by: number): Outline =>
  (degrees) =>
    outline(degrees) *
    (1 - by / outline(90) + (by / outline(90) - by / outline(0)) * cos(degrees) ** 2);

export const trace = (outline: Outline) =>
  `M${repeat(360 / STEP, (step) => `${polar(outline(step * STEP), step * STEP)} `)}Z`;

/** Fills the space between two outlines, coloured by the way each part of it faces. */
export const band = (outer: Outline, inner: Outline, colourAt: (facing: number) => string) =>
  repeat(360 / STEP, (step) => {
    const at = (outline: Outline, ahead: number) =>
      polar(outline((step + ahead) * STEP), (step + ahead) * STEP);
    return path(
      `M${at(outer, 0)} ${at(outer, 1)} ${at(outer, 1.4)} ${at(inner, 1.4)} ${at(inner, 0)}Z`,
      colourAt(facing(outer, step * STEP) * 0.8 + step * STEP * 0.2),
    );
  });

/** A polished edge inside an outline. One that slopes inwards is turned by 180. */
export const bevel = (outline: Outline, width: number, metal: Metal, turn = 0) =>
  band(outline, inset(outline, width), (towards) => tone(metal, polished(towards + turn)));

/** Nested translucent strokes, which render many times faster than a blur. */
export const softEdge = (d: string, spread: number, strength: number, layers = 4) =>
  repeat(layers, (layer) =>
    path(d, 'none', {
      ...stroked('#000000', (spread * 2 * (layer + 1)) / layers, strength / layers),
      'stroke-linejoin': 'bevel',
    }),
  );

export const box = (x: number, y: number, width: number, height: number, r = 0) =>
  `M${x + r} ${y}h${width - 2 * r}q${r} 0 ${r} ${r}v${height - 2 * r}q0 ${r} ${-r} ${r}h${2 * r - width}q${-r} 0 ${-r} ${-r}v${2 * r - height}q0 ${-r} ${r} ${-r}Z`;
