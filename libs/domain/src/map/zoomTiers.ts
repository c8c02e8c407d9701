/** What the map shows at a scale. */
export interface ZoomTier {
  maxMetersPerPoint: number;
  /** `rail` shows rail stations, `stops` adds all other stops, `platforms` replaces both. */
  detail: 'rail' | 'stops' | 'platforms';
  /** Less important stations have a label only with reports. `null` hides those labels too. */
  minLabelImportance: number | null;
  /** Width of a rail line in points. */
  routeWidth: number;
}

const CITY_TIER: ZoomTier = {
  maxMetersPerPoint: Infinity,
  detail: 'rail',
  minLabelImportance: null,
  routeWidth: 2,
};

const CLOSER_TIERS: ZoomTier[] = [
  { maxMetersPerPoint: 1.6, detail: 'platforms', minLabelImportance: 0, routeWidth: 5 },
  { maxMetersPerPoint: 3.5, detail: 'stops', minLabelImportance: 0, routeWidth: 4 },
  { maxMetersPerPoint: 6, detail: 'stops', minLabelImportance: 4, routeWidth: 4 },
  { maxMetersPerPoint: 12, detail: 'rail', minLabelImportance: 0, routeWidth: 3.5 },
  { maxMetersPerPoint: 22, detail: 'rail', minLabelImportance: 14, routeWidth: 3 },
  { maxMetersPerPoint: 40, detail: 'rail', minLabelImportance: 28, routeWidth: 2.5 },
];

export function getZoomTier(metersPerPoint: number): ZoomTier {
  return CLOSER_TIERS.find((tier) => metersPerPoint <= tier.maxMetersPerPoint) ?? CITY_TIER;
}
