export interface DeviceInfo {
  platform: 'ios' | 'android';
  /** ISO 639 codes in the order of the rider's preference. */
  languageCodes: readonly string[];
}
