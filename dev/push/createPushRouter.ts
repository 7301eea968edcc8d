import { type Request, type Response, Router } from 'express';
import { connectServer } from '../server/connectServer';
import type { StackConfig } from '../stack/stackConfig';
import type { PushPage } from './createLocalPush';
import { readPushLog } from './createPushSender';
import { getPushPermission, type PushPermission, setPushPermission } from './pushPermission';
import { renderPushPage } from './renderPushPage';

const MAX_LISTED_USERS = 100;

export function createPushRouter(stackConfig: StackConfig) {
  const { auth } = connectServer(stackConfig);
  const isGranted = (userId: string) => getPushPermission(stackConfig, userId) === 'granted';

  const createPermissionHandler =
    (permission: PushPermission) => (request: Request<{ userId: string }>, response: Response) => {
      setPushPermission(stackConfig, request.params.userId, permission);
      response.redirect(request.baseUrl);
    };

  return Router()
    .get('/', async (_request, response) => {
      const { users } = await auth.listUsers(MAX_LISTED_USERS);
      response.send(renderPushPage(stackConfig, users));
    })
    .get('/offset', (_request, response) => {
      response.json(readPushLog(stackConfig).length);
    })
    .get('/users/:userId/token', ({ params: { userId } }, response) => {
      response.json(isGranted(userId) ? `local-${userId}` : null);
    })
    .get('/users/:userId/pushes', ({ params: { userId }, query }, response) => {
      const log = readPushLog(stackConfig);
      const pushes = log.slice(Number(query.offset)).filter((push) => push.userId === userId);
      const page: PushPage = { pushes: isGranted(userId) ? pushes : [], nextOffset: log.length };
      response.json(page);
    })
    .post('/users/:userId/grant', createPermissionHandler('granted'))
    .post('/users/:userId/deny', createPermissionHandler('denied'));
}
