/** Ordered by prominence: lists of lines sort by the index in this array. */
export const MODES = ['subway', 'suburban', 'tram', 'regional', 'ferry', 'bus'] as const;
export type Mode = (typeof MODES)[number];

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface WalkingTransfer {
  stationId: string;
  distanceMeters: number;
}

export interface Station extends Coordinates {
  id: string;
  name: string;
  platformIds: string[];
  /** In display order: by mode, then by name. */
  lineIds: string[];
  /** Nearest first. */
  walkingTransfers: WalkingTransfer[];
}

export interface Platform extends Coordinates {
  id: string;
  stationId: string;
  /** Empty unless the source has a public platform code. */
  code: string;
}

export interface Line {
  id: string;
  shortName: string;
  mode: Mode;
  /** `#rrggbb`. */
  color: string;
  /** Stable keys, one per stop sequence. `getDirectionLabel` derives the display text. */
  directions: string[];
}

/** One direction of a line. A branch is a direction of its own. */
export interface StopSequence {
  lineId: string;
  direction: string;
  /** A station can occur twice. A loop does not repeat its first station at the end. */
  stationIds: string[];
  /** Parallel to `stationIds`. */
  platformIds: string[];
  /** Element `i` is the time from stop `i` to the next stop, so a loop has one per stop. */
  runTimesSeconds: number[];
  /** Stations of this sequence at which another line stops or a walking transfer starts. */
  transferStationIds: string[];
  isLoop: boolean;
}

export interface Attribution {
  publisher: string;
  publisherUrl: string | null;
  license: string | null;
  licenseUrl: string | null;
  isModified: boolean;
}

/** The city's naming conventions that the station search needs. All words are lowercase. */
export interface SearchRules {
  /** Short form to long form, for example `hbf` to `hauptbahnhof`. */
  abbreviations: Record<string, string>;
  /** Words that riders add to a name, for example the prefixes `s` and `u`. */
  ignoredWords: string[];
}

export interface TimetableMetadata {
  cityName: string;
  /** IANA identifier. */
  timeZone: string;
  bounds: Bounds;
  /** Initial center of the map. */
  center: Coordinates;
  attribution: Attribution;
  searchRules: SearchRules;
  /** `YYYY-MM-DD`. */
  dataDate: string;
}

export interface Timetable {
  metadata: TimetableMetadata;
  stations: Station[];
  platforms: Platform[];
  lines: Line[];
  stopSequences: StopSequence[];
}

/** A timetable without the fields that follow from other fields. */
export interface TimetableDraft {
  metadata: TimetableMetadata;
  stations: Pick<Station, 'id' | 'name' | 'lat' | 'lon'>[];
  platforms: Platform[];
  /** In display order. */
  lines: Omit<Line, 'directions'>[];
  /** In the order of `lines`. */
  stopSequences: Omit<StopSequence, 'transferStationIds'>[];
  /** Pairs of station ids, each pair once. */
  walkingTransfers: [string, string][];
}

/** `viaName` and `originName` tell apart directions of a line that have the same terminus. */
export type DirectionLabel =
  | { kind: 'terminus'; terminusName: string; viaName: string | null; originName?: string }
  | { kind: 'loop'; rotation: 'clockwise' | 'counterclockwise' };

/** A stop of a sequence at which a rider can board, so never the last stop of a non-loop. */
export interface BoardingOption {
  line: Line;
  sequence: StopSequence;
  stopIndex: number;
  platform: Platform;
}

export interface NearbyStation {
  station: Station;
  distanceMeters: number;
}

/** Lookups on a timetable. An unknown id gives `undefined` or an empty array, never an error. */
export interface TimetableIndex {
  timetable: Timetable;
  getStation(stationId: string): Station | undefined;
  getPlatform(platformId: string): Platform | undefined;
  getLine(lineId: string): Line | undefined;
  /** In display order. */
  getStationLines(stationId: string): Line[];
  getStopSequences(lineId: string): StopSequence[];
  getStopSequence(lineId: string, direction: string): StopSequence | undefined;
  /** With a `stationId` that the direction serves, the label ignores the route before it. */
  getDirectionLabel(
    lineId: string,
    direction: string,
    stationId?: string | null,
  ): DirectionLabel | undefined;
  /** The sequences of the line that serve the same stations from `stopIndex` on, `sequence` included. */
  getSameRideSequences(sequence: StopSequence, stopIndex: number): StopSequence[];
  /** In the display order of the lines. Branches that have merged each have an option. */
  getBoardingOptions(stationId: string): BoardingOption[];
  /** The options to offer a rider: of those that lead to the same ride, only the first. */
  getDistinctBoardingOptions(stationId: string): BoardingOption[];
  /** Nearest first. */
  findNearbyStations(point: Coordinates, maxDistanceMeters: number): NearbyStation[];
}
