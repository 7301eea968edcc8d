import { disc, group, line, linear, path, repeat, stroked } from '../../scripts/artwork/svg';
import { isChronograph, trimOf, type WatchDesign } from './design';
import { type Metal, tone } from './metals';
import { box } from './outlines';
import { shapeOf } from './shapes';

export const drawScrew = (r: number, metal: Metal) =>
  disc(r, tone(metal, 0.86), stroked(tone(metal, 0.14), 1.8)) +
  line(`M${-r} 0H${r}`, tone(metal, 0.1), r / 4);

/** The bands of light along a polished cylinder that lies on its side. */
export const turned = (id: string, metal: Metal) =>
  linear(
    id,
    [0, 1],
    [0, tone(metal, 0.35)],
    [0.14, tone(metal, 0.85)],
    [0.3, tone(metal, 1)],
    [0.5, tone(metal, 0.55)],
    [0.66, tone(metal, 0.1)],
    [0.86, tone(metal, 0.7)],
    [1, tone(metal, 0.2)],
  );

/** The crown, with whatever stands beside it: pushers, shoulders or a bridge. */
export function drawCrown(design: WatchDesign): string {
  const { body } = shapeOf(design);
  const trim = trimOf(design);
  const edge = stroked(tone(trim, 0.15), 1);
  const barrel = (from: number, length: number, girth: number) =>
    path(box(from, -girth / 2, length, girth, 5), 'url(#barrel)', edge);
  const onFlank = (degrees: number, ...parts: string[]) =>
    group(`rotate(${degrees - 90}) translate(${body(degrees)})`, ...parts);
  const girth = design.strap === 'alligator' ? 54 : 68;
  const knurling = repeat(11, (tooth) => `M8 ${(Math.sin((tooth - 5) * 0.26) * girth) / 2}h24`);
  const pusher = barrel(-8, 26, 32) + barrel(14, 24, 42);
  const guard = (d: string) => path(d, 'url(#flank)', edge);

  return [
    turned('barrel', trim),
    isChronograph(design) ? onFlank(60, pusher) + onFlank(120, pusher) : '',
    onFlank(
      90,
      design.bezel === 'dive' || design.bezel === 'gmt'
        ? guard('M-24 -96Q0 -58 18 -48V48Q0 58 -24 96Z')
        : '',
      design.indices === 'roman' && design.handMetal === 'blued'
        ? turned('gem', 'blued') + disc(18, 'url(#gem)', { cx: 38 })
        : '',
      barrel(-8, 48, girth * 0.66),
      barrel(5, 30, girth),
      line(knurling, tone(trim, 0.05), 2, 0.65),
      design.shape === 'cushion'
        ? guard('M-10 -104Q66 -84 66 0T-10 104V52Q40 50 40 30V-30Q40 -50 -10 -52Z')
        : '',
    ),
  ].join('');
}
