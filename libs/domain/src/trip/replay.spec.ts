import { createLeg } from './leg';
import { replayTrace } from './testing/replayTrace';
import { START_TIME, berlin, createBerlinTrip } from './testing/tripFixtures';
import { boardVehicle, createTrip } from './transitions';
import { hasArrived } from './trip';

function getDisplayedNames(samples) {
  const names = samples.map(({ trip, displayedIndex }) => trip.leg.stops[displayedIndex].name);
  return names.filter((name, index) => name !== names[index - 1]);
}

function getMaxStopError(samples) {
  return Math.max(
    ...samples.map(({ position, displayedIndex }) =>
      Math.abs(displayedIndex - Math.floor(position)),
    ),
  );
}

describe('U8 with no fixes underground', () => {
  const trip = boardVehicle(
    createBerlinTrip('subway:U8', 'Alexanderplatz', 'Kottbusser Tor'),
    START_TIME,
  );
  const options = { seed: 8, noiseMeters: 15 };
  const samples = replayTrace(trip, { ...options, hasReception: () => false });

  it('shows every stop in order by the estimate', () => {
    expect(getDisplayedNames(samples)).toEqual([
      'Alexanderplatz',
      'Jannowitzbrücke',
      'Heinrich-Heine-Str.',
      'Moritzplatz',
      'Kottbusser Tor',
    ]);
  });

  it('labels every stop after the first as estimated', () => {
    const laterSamples = samples.filter(
      ({ displayedIndex }) => displayedIndex > trip.leg.boardingIndex,
    );
    expect(new Set(laterSamples.map(({ isEstimated }) => isEstimated))).toEqual(new Set([true]));
  });

  it('does not end by the estimate', () => {
    expect(hasArrived(samples.at(-1).trip)).toBe(false);
  });

  it('ends with the first fix at the exit', () => {
    const hasReception = (position) => position === trip.leg.exitIndex;
    expect(hasArrived(replayTrace(trip, { ...options, hasReception }).at(-1).trip)).toBe(true);
  });
});

describe('S41 across Beusselstr.', () => {
  const options = { seed: 41, noiseMeters: 15 };

  it('passes the end of the stored sequence in order', () => {
    const samples = replayTrace(createBerlinTrip('suburban:S41', 'Westend', 'Wedding'), options);
    expect(getDisplayedNames(samples)).toEqual([
      'Westend',
      'Jungfernheide',
      'Beusselstr.',
      'Westhafen',
      'Wedding',
    ]);
  });

  it('ends an open trip after one full lap', () => {
    const lastSample = replayTrace(createBerlinTrip('suburban:S41', 'Westend'), options).at(-1);
    expect([hasArrived(lastSample.trip), Math.round(lastSample.position)]).toEqual([true, 27]);
  });
});

describe.each([1, 2, 3, 4, 5])('bus M29 with 40 m noise, seed %d', (seed) => {
  const trip = createBerlinTrip('bus:M29', 'Halensee', 'Glogauer Str.');
  const samples = replayTrace(trip, { seed, noiseMeters: 40 });

  it('shows every stop once and in order', () => {
    const { stops, boardingIndex, exitIndex } = trip.leg;
    const expectedNames = stops.slice(boardingIndex, exitIndex + 1).map(({ name }) => name);
    expect(getDisplayedNames(samples)).toEqual(expectedNames);
  });

  it('is never more than one stop from the bus', () => {
    expect(getMaxStopError(samples)).toBeLessThanOrEqual(1);
  });

  it('keeps the rider waiting until the bus leaves', () => {
    const waitingSamples = samples.filter(({ position }) => position === trip.leg.boardingIndex);
    expect(new Set(waitingSamples.map((sample) => sample.trip.position.ride))).toEqual(
      new Set([null]),
    );
  });

  it('arrives at the exit', () => {
    const lastSample = samples.at(-1);
    expect([hasArrived(lastSample.trip), Math.round(lastSample.position)]).toEqual([
      true,
      trip.leg.exitIndex,
    ]);
  });
});

it.each([
  ['bus:396', 'Ilsestr.', 'Rummelsburger Str.'],
  ['bus:X37', 'Teltower Str.', 'Machandelweg'],
])(
  'follows %s, which doubles back, to its exit with 40 m noise',
  (lineId, originName, exitName) => {
    const trip = createBerlinTrip(lineId, originName, exitName);
    const seeds = Array.from({ length: 20 }, (_, index) => index + 1);
    const failedSeeds = seeds.filter((seed) => {
      const samples = replayTrace(trip, { seed, noiseMeters: 40 });
      const hasDeviated = samples.some((sample) => sample.trip.position.deviation !== undefined);
      return hasDeviated || samples.at(-1).position < trip.leg.exitIndex - 1;
    });
    expect(failedSeeds).toEqual([]);
  },
);

// Two ferry crossings are shorter than the distance at which a fix counts as a departure.
it('follows every bundled rail and bus sequence to its end without arriving early', () => {
  const sequences = berlin.timetable.stopSequences.filter(
    ({ lineId }) => berlin.getLine(lineId).mode !== 'ferry',
  );
  const failedSequences = sequences.filter((sequence) => {
    const option = { line: berlin.getLine(sequence.lineId), sequence, stopIndex: 0 };
    const trip = createTrip({ leg: createLeg(option, berlin), nextLeg: null }, START_TIME);
    const lastSample = replayTrace(trip, {
      seed: 1,
      noiseMeters: 10,
      hasReception: (position) => position % 0.5 === 0,
    }).at(-1);
    return !hasArrived(lastSample.trip) || lastSample.position < trip.leg.exitIndex - 1;
  });
  expect(failedSequences.map(({ lineId, direction }) => `${lineId} ${direction}`)).toEqual([]);
});
