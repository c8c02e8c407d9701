import { CREATED_AT, createTestReport } from '../testing/fixtures';
import { sortReviewQueue } from './review';

it('sorts hidden reports first, then by flags, then newest first', () => {
  const queue = sortReviewQueue([
    createTestReport({ id: 'older', flagCount: 1 }),
    createTestReport({ id: 'newer', flagCount: 1, createdAt: CREATED_AT + 1 }),
    createTestReport({ id: 'moreFlags', flagCount: 4 }),
    createTestReport({ id: 'hidden', flagCount: 5, state: 'hidden' }),
  ]);
  expect(queue.map(({ id }) => id)).toEqual(['hidden', 'moreFlags', 'newer', 'older']);
});
