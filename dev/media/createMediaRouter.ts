import express, { Router } from 'express';
import type { StackConfig } from '../stack/stackConfig';
import { getMediaDirectory } from './createFileMedia';

export const createMediaRouter = (stackConfig: StackConfig) =>
  Router().use(express.static(getMediaDirectory(stackConfig), { immutable: true, maxAge: '1y' }));
