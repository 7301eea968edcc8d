import escapeHtml from 'escape-html';
import { renderDevPage } from '../server/renderDevPage';
import type { StackConfig } from '../stack/stackConfig';
import { readPushes } from './createPushSender';
import { getPushPermission } from './pushPermission';

const PUSHES_PER_USER = 5;

function renderUser(stackConfig: StackConfig, { uid, email }: { uid: string; email?: string }) {
  const isGranted = getPushPermission(stackConfig, uid) === 'granted';
  const items = readPushes(stackConfig, uid)
    .slice(-PUSHES_PER_USER)
    .reverse()
    .map(
      ({ title, body }) => `<li dir="auto"><b>${escapeHtml(title)}</b> ${escapeHtml(body)}</li>`,
    );
  return `<h2>${escapeHtml(email ?? uid)}</h2>
    <form method="post" action="/push/users/${escapeHtml(uid)}/${isGranted ? 'deny' : 'grant'}">
      <button>${isGranted ? 'Deny' : 'Grant'} permission</button>
    </form><ul>${items.join('')}</ul>`;
}

/** Renders the latest pushes and a permission switch for each of `users`. */
export const renderPushPage = (
  stackConfig: StackConfig,
  users: { uid: string; email?: string }[],
): string => renderDevPage('Pushes', users.map((user) => renderUser(stackConfig, user)).join(''));
