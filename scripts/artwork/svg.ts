type Attributes = Record<string, string | number>;

/** Offset, colour and opacity. */
export type Stop = [number, string, number?];

export function tag(name: string, attributes: Attributes, ...children: string[]): string {
  const pairs = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`);
  return `<${name} ${pairs.join(' ')}>${children.join('')}</${name}>`;
}

/** A square, 1000 units wide, with the origin at its centre. */
export const canvas = (side: number, ...children: string[]) =>
  tag(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width: side,
      height: side,
      viewBox: '-500 -500 1000 1000',
    },
    ...children,
  );

export const group = (transform: string, ...children: string[]) =>
  tag('g', { transform }, ...children);

export const path = (d: string, fill: string, more?: Attributes) =>
  tag('path', { d, fill, ...more });

export const disc = (r: number, fill: string, more?: Attributes) =>
  tag('circle', { r, fill, ...more });

export const stroked = (stroke: string, width: number, opacity = 1) => ({
  stroke,
  'stroke-width': width,
  'stroke-opacity': opacity,
});

export const faded = (opacity: number) => ({ 'fill-opacity': opacity });

export const line = (d: string, colour: string, width: number, opacity?: number) =>
  path(d, 'none', stroked(colour, width, opacity));

export const ring = (r: number, colour: string, width: number, opacity?: number) =>
  disc(r, 'none', stroked(colour, width, opacity));

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Draws each part at twelve o'clock and turns it to its place. */
export const around = (count: number, draw: (index: number, degrees: number) => string) =>
  repeat(count, (index) => {
    const degrees = (index * 360) / count;
    return group(`rotate(${degrees})`, draw(index, degrees));
  });

export const cos = (degrees: number) => Math.cos((degrees * Math.PI) / 180);

/** Degrees run clockwise from twelve o'clock. */
export const polar = (r: number, degrees: number) =>
  `${(r * cos(degrees - 90)).toFixed(2)} ${(-r * cos(degrees)).toFixed(2)}`;

/** Blends two six-digit hex colours. */
export function mix(from: string, to: string, share: number): string {
  const channel = (hex: string, index: number) =>
    parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16);
  return `#${repeat(3, (index) =>
    Math.round(channel(from, index) * (1 - share) + channel(to, index) * share)
      .toString(16)
      .padStart(2, '0'),
  )}`;
}

/** SVG has no conic gradient, so this fans out overlapping wedges. */
export const conic = (
  inner: number,
  outer: number,
  steps: number,
  colourAt: (degrees: number) => string,
) =>
  repeat(steps, (index) => {
    const from = (index * 360) / steps;
    const to = from + 540 / steps;
    return path(
      `M${polar(inner, from)}L${polar(outer, from)}A${outer} ${outer} 0 0 1 ${polar(outer, to)}L${polar(inner, to)}Z`,
      colourAt(from),
    );
  });

const stopTags = (stops: Stop[]) =>
  stops.map(([offset, colour, opacity = 1]) =>
    tag('stop', { offset, 'stop-color': colour, 'stop-opacity': opacity }),
  );

export const linear = (id: string, [x2, y2]: [number, number], ...stops: Stop[]) =>
  tag('linearGradient', { id, x2, y2 }, ...stopTags(stops));

export const radial = (id: string, placement: Attributes, ...stops: Stop[]) =>
  tag('radialGradient', { id, ...placement }, ...stopTags(stops));

export const clipped = (id: string, outline: string, ...children: string[]) =>
  tag('clipPath', { id }, tag('path', { d: outline })) +
  tag('g', { 'clip-path': `url(#${id})` }, ...children);
