import { cos, group } from '../../scripts/artwork/svg';
import { chance } from './chance';
import type { Shot } from './design';

interface Pose {
  /** Degrees turned on its stand, bringing the crown towards the camera. */
  yaw: number;
  /** Degrees that the camera is tilted. */
  roll: number;
  zoom: number;
}

export function poseFor(seed: string, shot: Shot): Pose {
  const { between, oneOf } = chance(`${seed}:${shot}`);
  const tilt = oneOf([-1, 1]) * between(12, 26);
  if (shot === 'angled') return { yaw: between(30, 36), roll: 0, zoom: between(0.96, 1.02) };
  if (shot === 'dial') return { yaw: between(8, 24), roll: tilt, zoom: between(1.8, 2.1) };
  return oneOf([
    { yaw: 0, roll: 0, zoom: between(1.18, 1.28) },
    { yaw: between(12, 22), roll: 0, zoom: between(1, 1.04) },
    { yaw: between(12, 22), roll: tilt, zoom: between(1.2, 1.28) },
  ]);
}

/** Places flat parts at a depth behind the bezel, as seen from an angle. */
export const atDepth = (yaw: number, depth: number, ...parts: string[]) =>
  group(`translate(${depth * cos(yaw - 90)}) scale(${cos(yaw)} 1)`, ...parts);
