import escapeHtml from 'escape-html';
import { Router } from 'express';
import { renderDevPage } from '../server/renderDevPage';
import type { StackConfig } from '../stack/stackConfig';
import { type Mail, readMail } from './readMail';

const SUBJECTS: Record<Mail['requestType'], string> = {
  EMAIL_SIGNIN: 'Sign in to Mahog',
  PASSWORD_RESET: 'Reset your password',
  VERIFY_EMAIL: 'Confirm your email',
};

/** The Auth emulator has no reset page; it reads `newPassword` from the query string. */
function renderResetForm(link: URL): string {
  const hiddenInputs = [...link.searchParams]
    .filter(([name]) => name !== 'newPassword')
    .map(
      ([name, value]) =>
        `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
    );
  return `<form action="${escapeHtml(link.href)}">${hiddenInputs.join('')}
    <label>New password <input name="newPassword" type="password" required></label>
    <button>${SUBJECTS.PASSWORD_RESET}</button></form>`;
}

function renderMail({ email, requestType, oobLink }: Mail): string {
  const action =
    requestType === 'PASSWORD_RESET'
      ? renderResetForm(new URL(oobLink))
      : `<a href="${escapeHtml(oobLink)}">${SUBJECTS[requestType]}</a>`;
  return `<li><b>${escapeHtml(email)}</b><br>${action}</li>`;
}

export const createMailboxRouter = (stackConfig: StackConfig) =>
  Router().get('/', async (_request, response) => {
    const entries = (await readMail(stackConfig)).map(renderMail).join('');
    response.send(renderDevPage('Mailbox', `<ul>${entries || '<li>No unused mail.</li>'}</ul>`));
  });
