import { expect, test } from 'vitest';
import { measure } from '@/test/support/limits/storageSize';

test("sizes agree with the worked example in Firestore's documentation", () => {
  const path = 'users/jeff/tasks/my_task_id';
  const task = { type: 'Personal', done: false, priority: 1, description: 'Learn Cloud Firestore' };
  expect(measure(path, task).bytes).toBe(147);
  expect(measure(path, { done: false })).toMatchObject({ indexEntries: 2, largestEntry: 109 });
});

test('a map is indexed whole and by key, an array whole and by element', () => {
  expect(measure('notes/a', { map: { a: 1, b: 2 } }).indexEntries).toBe(6);
  expect(measure('notes/a', { list: [1, 2, 3] }).indexEntries).toBe(5);
});
