import escapeHtml from 'escape-html';
import { renderDevPage } from '../server/renderDevPage';
import { type Outcome, OUTCOMES, type Receipt } from './createBillingLedger';

const OUTCOME_LABELS: Record<Outcome, string> = {
  succeed: 'Succeed',
  cancel: 'Be cancelled',
  fail: 'Fail',
  pending: 'Stay pending',
  interrupt: 'Be paid, then interrupted',
};

function renderReceipt({ receiptId, tier, listingId, state }: Receipt): string {
  const settleForm = `<form method="post" action="/billing/receipts/${receiptId}">
    <button name="state" value="paid">Approve</button>
    <button name="state" value="declined">Decline</button></form>`;
  return `<li><b>${tier}</b> for listing ${escapeHtml(listingId)}: ${state}
    ${state === 'pending' ? settleForm : ''}</li>`;
}

export function renderBillingPage(currentOutcome: Outcome, receipts: Receipt[]): string {
  const outcomeButtons = OUTCOMES.map(
    (outcome) =>
      `<button name="outcome" value="${outcome}" aria-pressed="${outcome === currentOutcome}">${OUTCOME_LABELS[outcome]}</button>`,
  );
  const receiptItems = receipts.map(renderReceipt).reverse();
  return renderDevPage(
    'Billing',
    `<p>The local app store. No money moves.</p>
    <h2>Purchases will</h2>
    <form method="post" action="/billing/outcome">${outcomeButtons.join('')}</form>
    <h2>Receipts</h2><ul>${receiptItems.join('') || '<li>No purchases yet.</li>'}</ul>`,
  );
}
