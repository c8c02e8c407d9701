import type { DotSymbol } from './marker';

/** What the map shows at a scale. */
export interface ZoomTier {
  maxMetersPerPoint: number;
  /** `rail` shows rail stations, `stops` adds all other stops, `platforms` replaces both. */
  detail: 'rail' | 'stops' | 'platforms';
  /** Less important stations have a label only with reports. `null` hides those labels too. */
  minLabelImportance: number | null;
  /** Width of a rail line in points. */
  routeWidth: number;
  /** The dot of a station with one rail line, and of one with several. */
  railDots: { single: DotSymbol; multiple: DotSymbol };
}

const SMALL_DOTS = { single: 'smallDot', multiple: 'mediumDot' } as const;
const LARGE_DOTS = { single: 'mediumDot', multiple: 'largeDot' } as const;

const CITY_TIER: ZoomTier = {
  maxMetersPerPoint: Infinity,
  detail: 'rail',
  minLabelImportance: null,
  routeWidth: 1.5,
  railDots: { single: 'smallDot', multiple: 'smallDot' },
};

const CLOSER_TIERS: ZoomTier[] = [
  {
    maxMetersPerPoint: 1.4,
    detail: 'platforms',
    minLabelImportance: 0,
    routeWidth: 5,
    railDots: LARGE_DOTS,
  },
  {
    maxMetersPerPoint: 3.5,
    detail: 'stops',
    minLabelImportance: 0,
    routeWidth: 4,
    railDots: LARGE_DOTS,
  },
  {
    maxMetersPerPoint: 6,
    detail: 'stops',
    minLabelImportance: 4,
    routeWidth: 4,
    railDots: LARGE_DOTS,
  },
  {
    maxMetersPerPoint: 12,
    detail: 'rail',
    minLabelImportance: 0,
    routeWidth: 3.5,
    railDots: LARGE_DOTS,
  },
  {
    maxMetersPerPoint: 22,
    detail: 'rail',
    minLabelImportance: 25,
    routeWidth: 3,
    railDots: LARGE_DOTS,
  },
  {
    maxMetersPerPoint: 40,
    detail: 'rail',
    minLabelImportance: 36,
    routeWidth: 2.25,
    railDots: SMALL_DOTS,
  },
];

export function getZoomTier(metersPerPoint: number): ZoomTier {
  return CLOSER_TIERS.find((tier) => metersPerPoint <= tier.maxMetersPerPoint) ?? CITY_TIER;
}
