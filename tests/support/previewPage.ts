import type { PreviewHandle } from '@gleisfunk/dev/browser-preview/PreviewHandle';
import { formatOrigin, getEmulatorAddresses } from '@gleisfunk/dev/emulators/config';
import type { Browser, BrowserContext, JSHandle, Page } from 'playwright-core';

import { addCleanup } from './cleanup';
import { startHttpProxy } from './httpProxy';
import type { TestProject } from './projects';

const ACTION_TIMEOUT_MS = 45_000;
const LOAD_TIMEOUT_MS = 180_000;
const EMULATOR_ORIGINS = Object.values(getEmulatorAddresses()).map(formatOrigin);
/** What Chromium and the Firestore SDK log about a failed connection. */
const OFFLINE_ERROR_PATTERN =
  /ERR_INTERNET_DISCONNECTED|ERR_NAME_NOT_RESOLVED|Could not reach Cloud Firestore/;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export interface PreviewPageOptions {
  serverUrl: string;
  project: TestProject;
  /** Default: true. */
  isOnboarded?: boolean;
  /** Hides the toolbar and the trip simulator. */
  areControlsHidden?: boolean;
  deviceScaleFactor?: number;
}

export interface PreviewPage {
  page: Page;
  /** The stores and fakes inside the page, for `preview.evaluate`. */
  preview: JSHandle<PreviewHandle>;
  /** Console errors and uncaught exceptions so far. */
  errors: string[];
  navigate: (routeName: string, params?: object) => Promise<void>;
  /** Blocks new requests to the emulators, and tells the app that it is offline. */
  goOffline: () => Promise<void>;
}

/**
 * The Firestore emulator closes a connection after each listener response without announcing it.
 * If Chromium has already reused that connection, it sends the request again and logs the refusal
 * of the duplicate. The proxy reuses no connection to the emulator.
 */
async function routeFirestoreThroughProxy(context: BrowserContext): Promise<void> {
  const { firestore } = getEmulatorAddresses();
  const emulatorOrigin = formatOrigin(firestore);
  const proxyOrigin = formatOrigin(await startHttpProxy(firestore));
  await context.route(`${emulatorOrigin}/**`, (route, request) =>
    route.continue({ url: request.url().replace(emulatorOrigin, proxyOrigin) }),
  );
  addCleanup(() => context.unrouteAll({ behavior: 'ignoreErrors' }));
}

/** Opens the browser preview as a fresh installation, and waits for its first screen. */
export async function openPreviewPage(
  browser: Browser,
  options: PreviewPageOptions,
): Promise<PreviewPage> {
  const { serverUrl, project, isOnboarded = true, areControlsHidden = false } = options;
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: options.deviceScaleFactor,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    colorScheme: 'light',
    reducedMotion: 'reduce',
  });
  addCleanup(() => context.close());
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // tsx wraps named functions in this helper, also those that `evaluate` sends to the page.
  await context.addInitScript('window.__name = (target) => target');
  // Keeps Metro from reloading the page when a source file changes.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await routeFirestoreThroughProxy(context);

  const page = await context.newPage();
  const errors: string[] = [];
  let isOffline = false;
  page.on('console', (message) => {
    if (message.type() === 'error' && !(isOffline && OFFLINE_ERROR_PATTERN.test(message.text()))) {
      errors.push(`${message.text()} (${message.location().url.split('?')[0]})`);
    }
  });
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));

  const query = new URLSearchParams({
    project: project.projectId,
    skipOnboarding: String(isOnboarded),
    hideControls: String(areControlsHidden),
  });
  await page.goto(`${serverUrl}/?${query.toString()}`, { timeout: LOAD_TIMEOUT_MS });
  await page
    .waitForFunction(() => window.preview?.navigationRef.isReady())
    .catch((cause: unknown) => {
      throw new Error(`The preview did not start:\n${errors.join('\n')}`, { cause });
    });
  const preview = await page.evaluateHandle<PreviewHandle>('window.preview');

  return {
    page,
    preview,
    errors,
    navigate: (name, params) =>
      preview.evaluate(
        ({ navigationRef }, payload) => navigationRef.dispatch({ type: 'NAVIGATE', payload }),
        { name, params },
      ),
    async goOffline() {
      isOffline = true;
      await context.route(
        (url) => EMULATOR_ORIGINS.includes(url.origin),
        (route) => route.abort('internetdisconnected'),
      );
      await preview.evaluate(({ network }) => network.setConnected(false));
    },
  };
}
