import type { PreviewPage } from '../support/previewPage';
import type { TestProject } from '../support/projects';
import type { VariantName } from './variants';

export interface SceneContext extends Omit<PreviewPage, 'errors'> {
  project: TestProject;
}

/** One screen in one state. Each file in scenes/ exports an array named `scenes`. */
export interface Scene {
  /** Unique; part of the file name. */
  name: string;
  /** Default: true. */
  isOnboarded?: boolean;
  /** Uses the shared project, where the Cloud Functions run, instead of a private one. */
  needsFunctions?: boolean;
  /** Copies the screenshot of this variant to docs/screenshots/, for the README. */
  readmeVariant?: VariantName;
  allowedConsoleErrors?: readonly RegExp[];
  /** Runs before the page loads. */
  seed?(project: TestProject): Promise<unknown>;
  /** Runs once, in English and light; the variants are then applied to the open page. */
  show(context: SceneContext): Promise<unknown>;
}
