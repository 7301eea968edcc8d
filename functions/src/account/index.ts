import type { Area } from '../core/area';
import { createProfile, recordEmailConfirmed, updateProfile } from './profile';

export const accountArea: Area = {
  callables: { createProfile, updateProfile, recordEmailConfirmed },
};
