import { writeUsageTotals } from '@gleisfunk/dev/seed/usageTotals';

import { createPrivateProject } from '../../../tests/support/projects';
import { NOW, readCollection } from '../../testing/fixtures';
import { deleteOldUsageTotals } from './deleteOldUsageTotals';

it('deletes the totals of a day once it is 13 months old', async () => {
  const { firestore } = await createPrivateProject();
  const counts = { tierReached: 1 };
  await writeUsageTotals(firestore, {
    '2024-01-01': counts,
    '2025-06-08': counts,
    '2025-06-09': counts,
  });

  await deleteOldUsageTotals({ firestore, now: NOW });

  expect(await readCollection(firestore, 'usageTotals')).toMatchObject([{ day: '2025-06-09' }]);
});
