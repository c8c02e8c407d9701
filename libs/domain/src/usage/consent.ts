/**
 * The version of the consent text. Raise it when the catalog or the purpose grows: every device
 * then stops counting and asks again.
 */
export const USAGE_CONSENT_VERSION = 1;

/** The versions that the server accepts. An earlier one stays while released apps still send it. */
export const KNOWN_USAGE_CONSENT_VERSIONS: readonly number[] = [USAGE_CONSENT_VERSION];
