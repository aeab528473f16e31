import { expect, test } from 'vitest';
import { isServed } from '@/dev/scripts/stack/indexes';

const up = (fieldPath) => ({ fieldPath, order: 'ASCENDING' });
const down = (fieldPath) => ({ fieldPath, order: 'DESCENDING' });
const index = (fields, queryScope = 'COLLECTION') => ({
  collectionGroup: 'notes',
  queryScope,
  fields,
});
const declared = {
  indexes: [index([up('owner'), up('state'), down('at')])],
  fieldOverrides: [
    { collectionGroup: 'notes', fieldPath: 'text', indexes: [] },
    {
      collectionGroup: 'notes',
      fieldPath: 'tag',
      indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
    },
  ],
};

test.each([
  ['one field', index([down('at'), down('__name__')]), true],
  ['a field exempt from indexing', index([up('text')]), false],
  ['one field across a collection group', index([up('at')], 'COLLECTION_GROUP'), false],
  ['the same with an override', index([up('tag')], 'COLLECTION_GROUP'), true],
  ['a scope that the override took away', index([up('tag')]), false],
  ['a declared composite', index([up('state'), up('owner'), down('at')]), true],
  ['the same in the other direction', index([up('owner'), up('state'), up('at')]), false],
  ['an undeclared composite', index([up('owner'), down('at')]), false],
])('%s', (_name, used, expected) => {
  expect(isServed(used, declared)).toBe(expected);
});
