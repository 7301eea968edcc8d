import { getNextStatus, getOwnerActions } from './lifecycle';

test.each([
  ['pending', 'approve', 'active'],
  ['pending', 'reject', 'rejected'],
  ['active', 'edit', 'active'],
  ['rejected', 'edit', 'pending'],
  ['active', 'sell', 'sold'],
  ['paused', 'sell', 'sold'],
  ['sold', 'remove', 'removed'],
])('%s + %s gives %s', (status, event, expectedStatus) => {
  expect(getNextStatus(status, event)).toBe(expectedStatus);
});

test('undoSale returns to the status before the sale', () => {
  expect(getNextStatus('sold', 'undoSale', 'paused')).toBe('paused');
});

test.each([
  ['pending', 'sell'],
  ['sold', 'resume'],
  ['removed', 'edit'],
])('%s + %s throws an error that names the status', (status, event) => {
  expect(() => getNextStatus(status, event)).toThrow(`listings.errors.status.${status}`);
});

test.each([
  ['active', ['edit', 'pause', 'sell', 'promote', 'copy', 'delete']],
  ['paused', ['edit', 'resume', 'sell', 'copy', 'delete']],
  ['pending', ['edit', 'copy', 'delete']],
  ['rejected', ['edit', 'restoreApproved', 'copy', 'delete']],
  ['sold', ['copy', 'delete']],
  ['removed', ['delete']],
])('the owner of a published listing that is %s can %j', (status, expectedActions) => {
  expect(getOwnerActions({ status, publishedAt: new Date() })).toEqual(expectedActions);
});

test('a listing that was never published has nothing to restore', () => {
  expect(getOwnerActions({ status: 'rejected', publishedAt: null })).not.toContain(
    'restoreApproved',
  );
});
