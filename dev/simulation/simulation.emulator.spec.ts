import { createPrivateProject } from '../../tests/support/projects';
import { createReportContent, readDocuments } from '../../tests/support/reportData';
import { getEmulatorAddresses } from '../emulators/config';
import { seedReports } from '../seed/reports';
import { createRandomReport } from './createRandomReport';
import { postAsOtherRider } from './postAsOtherRider';
import { simulateRiders, TARGET_ACTIVE_REPORT_COUNT } from './simulateRiders';

it('refills the active reports up to the target count', async () => {
  const project = await createPrivateProject();
  const seeds = Array.from({ length: TARGET_ACTIVE_REPORT_COUNT - 1 }, createRandomReport);
  await seedReports(project.firestore, seeds);

  await simulateRiders(project.firestore);
  await simulateRiders(project.firestore);

  expect(await readDocuments(project, 'reports')).toHaveLength(TARGET_ACTIVE_REPORT_COUNT);
});

it('posts a report that the security rules accept', async () => {
  const project = await createPrivateProject();
  const content = createReportContent();

  await postAsOtherRider(
    { projectId: project.projectId, addresses: getEmulatorAddresses() },
    content,
  );

  expect(await readDocuments(project, 'reports')).toMatchObject([content]);
});
