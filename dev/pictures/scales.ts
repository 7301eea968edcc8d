import { around, disc, group, line, path, ring, stroked } from '../../scripts/artwork/svg';
import { lettering } from './lettering';

const SPEEDS = [60, 65, 70, 75, 80, 90, 100, 110, 120, 140, 160, 200, 240, 300, 400];

const at = (r: number, part: string) => group(`translate(0 ${-r})`, part);

const pointer = (ink: string) => path('M-19 -230H19L0 -199Z', ink);

/** What is printed round a bezel. */
export const SCALES = {
  dive: (ink: string) =>
    around(60, (minute) => {
      if (minute === 0) return pointer(ink) + at(219, disc(7, '#f1f4ec', stroked('#62666d', 2)));
      if (minute % 10 === 0) return at(214, lettering(minute, 24, ink, 2.2, 1.25));
      if (minute % 5 === 0) return line('M0 -228v28', ink, 8);
      return minute < 15 ? line('M0 -211v12', ink, 3) : '';
    }),
  gmt: (ink: string) =>
    around(24, (hour) => {
      if (hour === 0) return pointer(ink);
      return at(214, hour % 2 ? disc(4.5, ink) : lettering(hour, 24, ink, 2.3, 1.3));
    }),
  tachymeter: (ink: string) =>
    SPEEDS.map((speed) =>
      group(
        `rotate(${21_600 / speed})`,
        at(223, lettering(speed, 13, ink, 2, 1.15)),
        at(209, disc(2.2, ink)),
      ),
    ).join(''),
  slideRule: (ink: string) =>
    ring(210, ink, 1) +
    around(120, (tick) => line(tick % 5 ? 'M0 -214v9' : 'M0 -217v18', ink, 1.2)) +
    around(18, (step) => at(226, lettering(10 + step * 5, 11, step % 5 ? ink : '#c22a2a'))),
};
