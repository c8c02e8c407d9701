import { seedReports, type ReportSeed } from '@gleisfunk/dev/seed/reports';
import { screen } from '@testing-library/react-native';

import { createPrivateProject, type TestProject } from '../../support/projects';
import { launchApp } from '../../support/renderApp';
import { waitUntilOnline } from '../../support/reportData';
import type { Rider } from '../../support/rider';

interface LaunchedApp {
  project: TestProject;
  rider: Rider;
}

/** Launches the app in a private project, and waits until the rider is signed in and online. */
export async function launchOnlineApp(): Promise<LaunchedApp> {
  const project = await createPrivateProject();
  const rider = await launchApp(project);
  await waitUntilOnline(rider);
  return { project, rider };
}

/** Launches the app in a private project that holds `reports`, and waits until the map is live. */
export async function launchWithReports(reports: ReportSeed[] = []): Promise<LaunchedApp> {
  const project = await createPrivateProject();
  await seedReports(project.firestore, reports);
  const rider = await launchApp(project);
  await screen.findByText(/^Live/);
  return { project, rider };
}
