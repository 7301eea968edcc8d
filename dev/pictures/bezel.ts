import { around, cos, group, line, path, polar, repeat, ring } from '../../scripts/artwork/svg';
import { trimOf, type WatchDesign } from './design';
import { drawScrew } from './fittings';
import { isPale, type Metal, polished, satin, shade, tone } from './metals';
import { band, bevel, circle, inset, trace } from './outlines';
import { atDepth } from './pose';
import { SCALES } from './scales';
import { shapeOf } from './shapes';

const flutes = (metal: Metal) =>
  around(60, (_, degrees) =>
    repeat(2, (wall) => {
      const side = wall ? 3 : -3;
      const light = polished(degrees + side * 6) * 0.6 + (wall ? 0.48 : 0);
      return path(`M0 -241L${polar(247, side)} ${polar(211, side)} 0 -213Z`, tone(metal, light));
    }),
  );

const grip = (metal: Metal) => around(60, () => path('M-7 -247Q0 -236 7 -247Z', tone(metal, 0.18)));

function drawScale(design: WatchDesign, scale: keyof typeof SCALES): string {
  const { insert, lowerInsert } = design;
  const metal = trimOf(design);
  const ground = (facing: number) => {
    if (!insert) return tone(metal, satin(facing) + 0.06);
    const glare =
      0.3 * Math.max(cos(facing + 42), 0) ** 14 + 0.13 * Math.max(cos(facing - 140), 0) ** 10;
    return shade(cos(facing + 1) < 0 ? (lowerInsert ?? insert) : insert, glare);
  };
  const ink =
    insert && !isPale(insert)
      ? tone(metal === 'ceramic' ? 'steel' : metal, 0.86)
      : tone('steel', 0);
  return [
    scale === 'tachymeter' ? '' : grip(metal),
    band(circle(236), shapeOf(design).opening, ground),
    ring(236, '#000000', 1.6, 0.7),
    SCALES[scale](ink),
  ].join('');
}

function drawTop(design: WatchDesign): string {
  const { bezel, opening } = shapeOf(design);
  const metal = trimOf(design);
  const flat = (light: (facing: number) => number) =>
    band(inset(bezel, 10), opening, (facing) => tone(metal, light(facing)));

  switch (design.bezel) {
    case 'fluted':
      return flat(satin) + flutes(metal);
    case 'brushed':
      return flat(satin);
    case 'screwed':
      return (
        flat(satin) +
        repeat(8, (screw) => {
          const degrees = 22.5 + screw * 45;
          const r = (bezel(degrees) + opening(degrees)) / 2 - 2;
          return group(
            `rotate(${degrees}) translate(0 ${-r})`,
            drawScrew(design.shape === 'square' ? 8 : 11, 'steel'),
          );
        })
      );
    case 'smooth':
    case 'thin':
      // A dome: each ring mirrors the studio from a slightly different angle.
      return repeat(5, (step) => {
        const from = (share: number) => (degrees: number) =>
          (bezel(degrees) - 4) * (1 - share) + opening(degrees) * share;
        return band(from(step / 5), from((step + 1.3) / 5), (facing) =>
          tone(metal, polished(facing + step * 2 - 24) * 0.85 + step * 0.035),
        );
      });
    default:
      return drawScale(design, design.bezel);
  }
}

export function drawBezelWall(design: WatchDesign, yaw: number): string {
  const wall = trace(inset(shapeOf(design).bezel, 4));
  return repeat(3, (slice) =>
    atDepth(yaw, 18 - slice * 6, line(wall, tone(trimOf(design), 0.12 + slice * 0.24), 8)),
  );
}

export function drawBezel(design: WatchDesign): string {
  const { bezel, opening } = shapeOf(design);
  const metal = trimOf(design);
  return [
    line(trace(bezel), tone(metal, 0.12), 2),
    bevel(bezel, 11, metal),
    drawTop(design),
    line(trace(inset(opening, -4)), tone(metal, 0.1), 1.6, 0.7),
    bevel(inset(opening, -4), 5, metal, 180),
  ].join('');
}
