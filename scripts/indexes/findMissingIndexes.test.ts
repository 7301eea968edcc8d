import { findMissingIndexes } from './findMissingIndexes';

const userId = { fieldPath: 'userId', order: 'ASCENDING' };
const buildIndex = (order) => ({
  collectionGroup: 'alerts',
  queryScope: 'COLLECTION',
  fields: [userId, { fieldPath: 'createdAt', order }],
});
const config = {
  indexes: [buildIndex('DESCENDING')],
  fieldOverrides: [
    {
      collectionGroup: 'alerts',
      fieldPath: 'userId',
      indexes: [{ queryScope: 'COLLECTION_GROUP', order: 'ASCENDING' }],
    },
  ],
};

test('accepts a declared composite index', () => {
  expect(findMissingIndexes([buildIndex('DESCENDING')], config)).toEqual([]);
});

test('accepts a collection-group index declared as a field override', () => {
  const index = { collectionGroup: 'alerts', queryScope: 'COLLECTION_GROUP', fields: [userId] };
  expect(findMissingIndexes([index], config)).toEqual([]);
});

test('reports an undeclared index once', () => {
  const index = buildIndex('ASCENDING');
  expect(findMissingIndexes([index, index], config)).toEqual([index]);
});
