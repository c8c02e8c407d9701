import { STATIONS } from '@gleisfunk/dev/seed/berlin';

import { launchBrowser } from '../support/browser';
import { openPreviewPage } from '../support/previewPage';
import { startPreviewServer } from '../support/previewServer';
import { createPrivateProject } from '../support/projects';
import { waitUntil } from '../support/waitUntil';

const ALEXANDERPLATZ_MARKER = `marker-station:${STATIONS.alexanderplatz}`;
const ALERT_TIMEOUT_MS = 30_000;
const EXPORT_TIMEOUT_MS = 600_000;

let browser;
let server;

beforeAll(async () => {
  server = await startPreviewServer();
  browser = await launchBrowser();
}, EXPORT_TIMEOUT_MS);

afterAll(async () => {
  server?.close();
  await browser?.close();
});

function openRider(project, options?) {
  return openPreviewPage(browser, { serverUrl: server.url, project, ...options });
}

async function startU8Trip(page) {
  await page.getByRole('button', { name: 'Open the map' }).click();
  await page.getByTestId(ALEXANDERPLATZ_MARKER).click();
  await page.getByRole('button', { name: 'Start trip' }).click();
  await page.getByRole('button', { name: /^U-Bahn U8 toward Hermannstr/ }).click();
  await page.getByTestId('start-trip').click();
  await page.getByTestId('active-trip').waitFor();
}

async function reportU8DelayAtMoritzplatz(page) {
  await page.getByRole('button', { name: 'Search stations' }).click();
  await page.getByRole('textbox', { name: 'Search stations' }).fill('Moritzplatz');
  await page.getByTestId(`station-row-${STATIONS.moritzplatz}`).click();
  await page.getByRole('button', { name: 'New report' }).click();
  for (const name of [/^Delay$/, /U8$/, /Hermannstr/, /^10\b/]) {
    await page.getByRole('radio', { name }).click();
  }
  await page.getByRole('button', { name: 'Send report' }).click();
}

/** Returns the anchor of the Alexanderplatz marker, relative to the map. */
function getMarkerPosition(page) {
  const marker = page.getByTestId(ALEXANDERPLATZ_MARKER);
  return marker.evaluate(({ offsetLeft, offsetTop }) => ({ x: offsetLeft, y: offsetTop }));
}

it('alerts a rider on a trip when another rider reports a delay at a stop ahead', async () => {
  const project = await createPrivateProject();
  const tripRider = await openRider(project, { isOnboarded: false });
  const reporter = await openRider(project);
  await startU8Trip(tripRider.page);

  await reportU8DelayAtMoritzplatz(reporter.page);

  const title = '10 min delay on your line';
  await tripRider.page
    .getByRole('complementary', { name: 'System notifications' })
    .getByText(title)
    .waitFor({ timeout: ALERT_TIMEOUT_MS });
  await tripRider.page.getByTestId('trip-timeline').getByText(title).waitFor();
  expect([...tripRider.errors, ...reporter.errors]).toEqual([]);
});

it('pans the map with a drag', async () => {
  const { page } = await openRider(await createPrivateProject());
  const before = await getMarkerPosition(page);

  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(140, 340, { steps: 4 });
  await page.mouse.up();

  const after = await getMarkerPosition(page);
  expect([after.x - before.x, after.y - before.y]).toEqual([-60, 40]);
});

it('zooms the map around the pointer with the wheel', async () => {
  const { page } = await openRider(await createPrivateProject());
  const before = await getMarkerPosition(page);
  const pointer = { x: before.x - 20, y: before.y };
  await page.mouse.move(pointer.x, pointer.y);

  // d3-zoom doubles the scale for every 500 pixels.
  await page.mouse.wheel(0, -500);

  await waitUntil(async () => (await getMarkerPosition(page)).x > before.x + 10);
  expect(Math.abs((await getMarkerPosition(page)).x - pointer.x - 40)).toBeLessThan(3);
});
