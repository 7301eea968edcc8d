import { Router } from 'express';
import type { StackConfig } from '../stack/stackConfig';

export const createPushRouter = (_place: StackConfig) => Router();
