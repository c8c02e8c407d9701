import { isInBounds, type Bounds, type Station } from '@gleisfunk/timetable';

import { areBoxesColliding, getSymbolBox, type Box, type SelectedMarker } from './marker';
import type { ReportGroup } from './reportGroups';
import { projectPosition, type Viewport } from './viewport';

const MAX_BADGE_COUNT = 60;
const MIN_BADGE_GAP = 2;
/** Added to the gap until few enough badges remain. */
const BADGE_GAP_STEP = 20;

interface Cluster {
  leader: SelectedMarker;
  box: Box;
  members: SelectedMarker[];
}

function clusterBadges(badges: readonly SelectedMarker[], gap: number): Cluster[] {
  const clusters: Cluster[] = [];
  for (const badge of badges) {
    const box = getSymbolBox(badge);
    const cluster = clusters.find((other) => areBoxesColliding(box, other.box, gap));
    if (cluster) {
      cluster.members.push(badge);
    } else {
      clusters.push({ leader: badge, box, members: [badge] });
    }
  }
  return clusters.length > MAX_BADGE_COUNT ? clusterBadges(badges, gap + BADGE_GAP_STEP) : clusters;
}

/**
 * Returns badges that together count every report of `groups` within `bounds`. A badge that would
 * overlap an earlier one joins it, which makes that one a cluster, named after its most
 * important station.
 */
export function selectBadges(
  groups: readonly ReportGroup[],
  bounds: Bounds,
  viewport: Viewport,
  getImportance: (station: Station | null) => number,
): SelectedMarker[] {
  const badges: SelectedMarker[] = [];
  for (const { id, station, position, reports } of groups) {
    if (position && isInBounds(position, bounds)) {
      const point = projectPosition(position, viewport);
      badges.push({ id, symbol: 'badge', position, point, station, reports });
    }
  }

  return clusterBadges(badges, MIN_BADGE_GAP).map(({ leader, members }) => {
    if (members.length === 1) {
      return leader;
    }
    const { station } = members.reduce((best, member) =>
      getImportance(member.station) > getImportance(best.station) ? member : best,
    );
    return {
      ...leader,
      symbol: 'cluster',
      station,
      reports: members.flatMap((member) => member.reports),
      memberPositions: members.map((member) => member.position),
    };
  });
}
