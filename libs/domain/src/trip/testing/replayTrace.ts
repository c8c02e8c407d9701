import { SECOND_MS } from '../../time';
import { applyFix } from '../applyFix';
import { getRunTimeSeconds, type TripLeg } from '../leg';
import { getTripProgress } from '../progress';
import { hasArrived, type Trip } from '../trip';
import { START_TIME, berlin, getRoutePoint, movePoint } from './tripFixtures';

const SAMPLE_INTERVAL_SECONDS = 5;
const DWELL_SECONDS = 20;
const WAITING_SECONDS = 120;

interface TraceOptions {
  seed: number;
  /** Standard deviation of each coordinate. */
  noiseMeters: number;
  /** Whether the phone has a fix at this position. Default: everywhere. */
  hasReception?(position: number): boolean;
}

export interface ReplaySample {
  /** The true stop index, with a fraction between stops. */
  position: number;
  trip: Trip;
  displayedIndex: number;
  isEstimated: boolean;
}

/** Returns a generator of standard normal values (Park-Miller, then Box-Muller). */
function createNormalGenerator(seed: number): () => number {
  let state = seed;
  function getUniform(): number {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  }
  return () => Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
}

/** The vehicle keeps its run times, of which it stands 20 s at each stop. */
function createPositions(leg: TripLeg, waitingSeconds: number): number[] {
  const positions = Array<number>(waitingSeconds / SAMPLE_INTERVAL_SECONDS).fill(leg.boardingIndex);
  for (let index = leg.boardingIndex; index < leg.exitIndex; index += 1) {
    const runTimeSeconds = getRunTimeSeconds(leg, index, index + 1);
    for (let seconds = 0; seconds < runTimeSeconds; seconds += SAMPLE_INTERVAL_SECONDS) {
      positions.push(
        index + Math.max(0, seconds - DWELL_SECONDS) / (runTimeSeconds - DWELL_SECONDS),
      );
    }
  }
  return [
    ...positions,
    ...Array<number>(DWELL_SECONDS / SAMPLE_INTERVAL_SECONDS).fill(leg.exitIndex),
  ];
}

/** Rides `initialTrip` until it arrives. A rider who is not on board first waits two minutes. */
export function replayTrace(initialTrip: Trip, options: TraceOptions): ReplaySample[] {
  const { seed, noiseMeters, hasReception = () => true } = options;
  const getNormal = createNormalGenerator(seed);
  const waitingSeconds = initialTrip.position.ride === null ? WAITING_SECONDS : 0;
  const samples: ReplaySample[] = [];
  let trip = initialTrip;
  let now = START_TIME;

  for (const position of createPositions(trip.leg, waitingSeconds)) {
    if (hasReception(position)) {
      const routePoint = getRoutePoint(trip.leg, position, berlin);
      const point = movePoint(routePoint, getNormal() * noiseMeters, getNormal() * noiseMeters);
      trip = applyFix(trip, { ...point, accuracyMeters: noiseMeters, ageMs: 0 }, berlin, now);
    }
    const { stopIndex: displayedIndex, isEstimated } = getTripProgress(trip, now);
    samples.push({ position, trip, displayedIndex, isEstimated });
    if (hasArrived(trip)) {
      break;
    }
    now += SAMPLE_INTERVAL_SECONDS * SECOND_MS;
  }
  return samples;
}
