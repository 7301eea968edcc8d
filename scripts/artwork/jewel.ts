import { around, cos, disc, mix, path, polar, repeat } from './svg';

export const RUBY = '#c92a52';
export const INK = '#0c0c0e';

const facet = (light: number) => mix(RUBY, light > 0 ? '#ff9db3' : '#4d0619', Math.abs(light));

/** A cut ruby, lit from the top left. */
export function drawJewel(r: number): string {
  const table = r * 0.56;
  return [
    disc(r, RUBY),
    around(
      8,
      (_, degrees) =>
        path(
          `M${polar(table, 0)}L${polar(r, -22.5)}A${r} ${r} 0 0 1 ${polar(r, 22.5)}Z`,
          facet(cos(degrees + 45) * 0.4 - 0.2),
        ) +
        path(
          `M${polar(table, 0)}L${polar(r, 22.5)}L${polar(table, 45)}Z`,
          facet(cos(degrees + 60) * 0.55 + 0.2),
        ),
    ),
    path(`M${repeat(8, (index) => `${polar(table, index * 45)} `)}Z`, RUBY),
  ].join('');
}
