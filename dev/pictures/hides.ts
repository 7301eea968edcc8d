import { line, linear, mix, path, repeat } from '../../scripts/artwork/svg';
import type { WatchDesign } from './design';
import { shade } from './metals';
import { box } from './outlines';
import type { Row, StrapMaterial } from './strap';

const PITCH = 13;

/** Broad scales down the middle, and a crease across every third row. */
function scales({ index, width }: Row): string {
  const course = Math.floor(index / 3);
  const seams = repeat(4, (seam) => {
    const x = ((seam - 1.5) * 0.23 + Math.sin(course * 5 + seam * 9) * 0.06) * width;
    return `M${x} ${-PITCH / 2}q${Math.sin(index * 3 + seam) * 2} 6 0 ${PITCH + 2}`;
  });
  return index % 3
    ? seams
    : `${seams}M${-width / 2} -4q${width / 4} ${Math.sin(course * 4) * 4} ${width / 2} 0t${width / 2} 0`;
}

/** Straps that bend smoothly: leather, alligator and rubber. */
export function hide({ strap, strapColour = '#1b1b1d' }: WatchDesign): StrapMaterial {
  const thread = strap === 'leather' ? '#e4d8bf' : shade(strapColour, 0.3);

  function face(row: Row): string {
    const { id, width } = row;
    const light = row.light(0);
    const body = shade(strapColour, (light - 1) * 0.6);
    const gloss = shade(body, light ** 2 * 0.17);
    const rim = shade(body, -0.5);
    const pair = (x: number, d: string) => `M${-x} ${d}M${x} ${d}`;
    const groove = (x: number) => pair(x, `${-PITCH / 2}v${PITCH + 3}`);
    return [
      linear(
        id,
        [1, 0],
        [0, rim],
        [0.03, gloss],
        [0.085, shade(body, -0.25)],
        [0.2, gloss],
        [0.5, mix(body, gloss, 0.35)],
        [0.8, body],
        [0.915, shade(body, -0.4)],
        [0.96, body],
        [1, rim],
      ),
      path(box(-width / 2, -PITCH / 2 - 3, width, PITCH + 5), `url(#${id})`),
      strap === 'alligator' ? line(scales(row), shade(body, -0.6), 2.4, 0.8) : '',
      strap === 'rubber'
        ? line(groove(width * 0.22), rim, 9) + line(groove(width * 0.22 + 6), gloss, 2.5)
        : line(pair(width * 0.415, '-4l1.5 9'), shade(thread, (light - 1) * 0.6), 2.8),
    ].join('');
  }

  return {
    pitch: PITCH,
    face,
    edge: () => path(box(0, -PITCH / 2 - 1, 22, PITCH + 3), shade(strapColour, -0.55)),
  };
}
