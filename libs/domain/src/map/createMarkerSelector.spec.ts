import { createTimetableIndex, decodeTimetable, isInBounds } from '@gleisfunk/timetable';
import snapshot from '@gleisfunk/timetable/data/berlin.json';

import type { ReportContent } from '../report';
import { createMarkerSelector } from './createMarkerSelector';
import {
  areBoxesColliding,
  getLabelBox,
  getSymbolBox,
  type Box,
  type SelectedMarker,
} from './marker';
import { createLocatedReport, createSpreadReports, createViewport } from './testing/mapFixtures';
import type { Viewport } from './viewport';

const index = createTimetableIndex(decodeTimetable(snapshot));
const selectMarkers = createMarkerSelector(index);

const ALEXANDERPLATZ = 'de:11000:900100003';
const JANNOWITZBRUECKE = 'de:11000:900100004';
const ALEXANDERPLATZ_POSITION = { lat: 52.5215, lon: 13.4125 };
const TEMPELHOFER_FELD = { pointLat: 52.474, pointLon: 13.403 };
/** In meters per point. */
const SCALES = {
  street: 0.8,
  neighborhood: 3,
  quarter: 5,
  district: 10,
  center: 16,
  ring: 35,
  city: 130,
};
const ALL_SCALES = Object.entries(SCALES);
const MANY_REPORTS = createSpreadReports(500, index);

function selectAtScale(metersPerPoint: number, contents: Partial<ReportContent>[] = []) {
  const reports = contents.map((content) => createLocatedReport(content, index));
  return selectMarkers(createViewport(ALEXANDERPLATZ_POSITION, metersPerPoint), reports);
}

function findStationsInView({ bounds }: Viewport) {
  return index.timetable.stations.filter((station) => isInBounds(station, bounds));
}

function hasRailLine({ station }: SelectedMarker) {
  return station?.lineIds.some((id) => /^(subway|suburban|regional):/.test(id));
}

function countCollisions(boxes: Box[]) {
  return boxes.filter((box, boxIndex) =>
    boxes.slice(0, boxIndex).some((other) => areBoxesColliding(box, other)),
  ).length;
}

function getPinLineIds(markers: SelectedMarker[]) {
  return markers.flatMap(({ lines = [] }) => lines.map(({ id }) => id));
}

describe('zoom tiers', () => {
  it('shows only rail stations from afar', () => {
    const markers = selectAtScale(SCALES.center);

    expect(markers.length).toBeGreaterThan(30);
    expect(markers.every(hasRailLine)).toBe(true);
  });

  it('adds tram and bus stops closer in', () => {
    const names = selectAtScale(SCALES.neighborhood).map(({ station }) => station?.name);

    expect(names).toEqual(expect.arrayContaining(['Alexanderplatz', 'Memhardstr.']));
  });

  it('shows platforms instead of stations at street level', () => {
    const markers = selectAtScale(SCALES.street);

    expect(markers.every(({ symbol }) => symbol === 'platform')).toBe(true);
    expect(getPinLineIds(markers)).toEqual(expect.arrayContaining(['subway:U2', 'subway:U8']));
  });

  it('selects nothing far from the network', () => {
    expect(
      selectMarkers(createViewport({ lat: 40, lon: -3 }, SCALES.center), MANY_REPORTS),
    ).toEqual([]);
  });
});

describe.each(ALL_SCALES)('with 500 reports at %s scale', (_name, metersPerPoint) => {
  const viewport = createViewport(ALEXANDERPLATZ_POSITION, metersPerPoint);
  const hubReport = createLocatedReport({ stationId: ALEXANDERPLATZ }, index);
  const reports = [hubReport, ...MANY_REPORTS.slice(1)];
  const markers = selectMarkers(viewport, reports);

  it('selects at most 100 markers', () => {
    expect(markers.length).toBeLessThanOrEqual(100);
  });

  it('gives each marker its own id', () => {
    expect(new Set(markers.map(({ id }) => id)).size).toBe(markers.length);
  });

  it('shows every report in view', () => {
    const reportsInView = reports.filter(({ stationId }) => {
      const station = index.getStation(stationId ?? '');
      return station && isInBounds(station, viewport.bounds);
    });

    expect(markers.flatMap((marker) => marker.reports)).toEqual(
      expect.arrayContaining(reportsInView),
    );
  });

  it('lets no label cross the edge of the screen', () => {
    const cutLabels = markers
      .flatMap((marker) =>
        marker.labelPlacement ? getLabelBox(marker, marker.labelPlacement) : [],
      )
      .filter(({ x, width }) => x < width / 2 || x > viewport.width - width / 2);

    expect(cutLabels).toEqual([]);
  });

  it('lets no label or badge overlap another', () => {
    const labelBoxes = markers.flatMap((marker) =>
      marker.labelPlacement ? [getLabelBox(marker, marker.labelPlacement)] : [],
    );
    const badgeBoxes = markers
      .filter((marker) => marker.reports.length > 0 || marker.symbol === 'platform')
      .map(getSymbolBox);

    expect(countCollisions([...labelBoxes, ...badgeBoxes])).toBe(0);
  });
});

describe('report badges', () => {
  it('counts all reports of a station in one badge', () => {
    const markers = selectAtScale(SCALES.center, [
      { stationId: ALEXANDERPLATZ },
      { stationId: ALEXANDERPLATZ },
    ]);

    expect(markers.filter(({ station }) => station?.id === ALEXANDERPLATZ)).toMatchObject([
      { symbol: 'badge', reports: { length: 2 } },
    ]);
  });

  it('shows a bus stop with a report at a scale that hides bus stops', () => {
    const busStop = index.timetable.stations.find(({ name }) => name === 'Waldeckpark');

    expect(selectAtScale(SCALES.city, [{ stationId: busStop?.id }])[0]?.station).toBe(busStop);
  });

  it('clusters overlapping badges under the name of the more important station', () => {
    const [marker] = selectAtScale(SCALES.city, [
      { stationId: JANNOWITZBRUECKE },
      { stationId: ALEXANDERPLATZ },
    ]);

    expect(marker).toMatchObject({
      symbol: 'cluster',
      station: { id: ALEXANDERPLATZ },
      reports: { length: 2 },
    });
  });

  it('counts every report within 100 markers on a tablet', () => {
    const viewport = createViewport(ALEXANDERPLATZ_POSITION, 35, { width: 1366, height: 1024 });
    const reports = MANY_REPORTS.filter(({ stationId }) =>
      findStationsInView(viewport).some(({ id }) => id === stationId),
    );

    expect(selectMarkers(viewport, reports).flatMap((marker) => marker.reports)).toHaveLength(
      reports.length,
    );
  });

  it('gives a map point far from any station its own pin', () => {
    expect(selectAtScale(SCALES.ring, [TEMPELHOFER_FELD])[0]).toMatchObject({
      symbol: 'badge',
      station: null,
      position: { lat: 52.474, lon: 13.403 },
    });
  });

  it('ignores a report at a station that the timetable does not contain', () => {
    expect(selectAtScale(SCALES.center, [{ stationId: 'removed' }])).toEqual(
      selectAtScale(SCALES.center),
    );
  });
});

describe('platform pins', () => {
  function selectReportedPins(content: Partial<ReportContent>) {
    return selectAtScale(SCALES.street, [{ stationId: ALEXANDERPLATZ, ...content }]).filter(
      ({ reports }) => reports.length > 0,
    );
  }

  it("counts a report with a line only for that line's platforms", () => {
    const lineIds = getPinLineIds(selectReportedPins({ lineId: 'subway:U8' }));

    expect(lineIds).toContain('subway:U8');
    expect(lineIds).not.toContain('subway:U2');
  });

  it('counts a report without a line for all platforms', () => {
    expect(getPinLineIds(selectReportedPins({}))).toEqual(
      expect.arrayContaining(['subway:U2', 'subway:U8', 'suburban:S5']),
    );
  });
});

describe('with 3,000 stations in view', () => {
  const viewport = createViewport(ALEXANDERPLATZ_POSITION, SCALES.city);

  it('changes exactly one marker for a new report, whichever station it is at', () => {
    const reports = createSpreadReports(40, index);
    const describeMarker = ({ id, symbol, labelPlacement, reports: { length } }: SelectedMarker) =>
      `${id} ${symbol} ${labelPlacement} ${length}`;
    const before = new Set(selectMarkers(viewport, reports).map(describeMarker));
    const stations = findStationsInView(viewport);

    const changeCounts = stations
      .filter((_, stationIndex) => stationIndex % 25 === 0)
      .map(({ id }) => {
        const after = selectMarkers(viewport, [
          ...reports,
          createLocatedReport({ stationId: id }, index),
        ]);
        return after.filter((marker) => !before.has(describeMarker(marker))).length;
      });

    expect(stations.length).toBeGreaterThanOrEqual(3000);
    expect(new Set(changeCounts)).toEqual(new Set([1]));
  });
});
