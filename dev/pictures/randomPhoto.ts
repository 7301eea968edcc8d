import { BACKDROPS } from './backdrops';
import { chance } from './chance';
import { SHOTS } from './design';
import { photographWatch } from './photographWatch';
import { COLOURS, STYLES } from './styles';

/** A JPEG that is the same for the same seed, and no copy of any other seed's. */
export function randomPhoto(seed: string, side?: number): Promise<Buffer> {
  const { oneOf } = chance(seed);
  const design = {
    ...oneOf(Object.values(STYLES)),
    metal: oneOf(['steel', 'gold', 'rose', 'titanium']),
    dial: oneOf(Object.values(COLOURS)),
    backdrop: oneOf(BACKDROPS),
    seed,
  };
  return photographWatch(design, oneOf(SHOTS), side);
}
