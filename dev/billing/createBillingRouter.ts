import { Router } from 'express';
import type { StackConfig } from '../stack/stackConfig';

export const createBillingRouter = (_place: StackConfig) => Router();
