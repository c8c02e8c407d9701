import type { ReportContent, Trip } from '@gleisfunk/domain';
import type { Clock } from '@gleisfunk/mobile-app/src/ports';
import type { Stores } from '@gleisfunk/mobile-app/src/store/createStores';
import { BRAND_COLORS } from '@gleisfunk/mobile-app/src/theme/colors';
import { Suspense, use, useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { createReportAhead, rideToNextStop } from './simulateTrip';

const STOP_INTERVAL_MS = 5000;

/** Leaves time to lock the screen before the alert arrives. */
const DELAYED_POST_MS = 10_000;

interface TripSimulatorProps {
  stores: Promise<Stores>;
  deviceClock: Clock;
  /** Publishes the report as another rider. */
  postReport(content: ReportContent): Promise<unknown>;
}

/** Rides the active trip and posts reports ahead of it. Render it after `App`. */
export function TripSimulator(props: TripSimulatorProps): ReactElement {
  return (
    <Suspense>
      <ActiveTripControls {...props} />
    </Suspense>
  );
}

function ActiveTripControls(props: TripSimulatorProps): ReactElement | null {
  const stores = use(props.stores);
  const trip = useSyncExternalStore(stores.trip.subscribe, () => stores.trip.getState().trip);
  return trip && <Controls {...props} stores={stores} trip={trip} />;
}

interface ControlsProps extends Omit<TripSimulatorProps, 'stores'> {
  stores: Stores;
  trip: Trip;
}

function Controls({ stores, trip, deviceClock, postReport }: ControlsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [isRiding, setIsRiding] = useState(false);
  const [status, setStatus] = useState<string | null>(null);

  useEffect(() => {
    if (!isRiding) {
      return undefined;
    }
    const timer = setInterval(
      () => setIsRiding(rideToNextStop(stores, deviceClock)),
      STOP_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isRiding, stores, deviceClock]);

  function postReportAhead(delayMs: number): void {
    setStatus('Posting…');
    setTimeout(() => {
      postReport(createReportAhead(stores.trip.getState().trip ?? trip)).then(
        () => setStatus(null),
        (error: unknown) => setStatus(`Posting failed: ${String(error)}`),
      );
    }, delayMs);
  }

  return (
    <View style={styles.panel}>
      <Control
        label={isExpanded ? 'Hide' : 'Simulate'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <Control
            label={isRiding ? 'Pause the ride' : 'Ride the route'}
            onPress={() => setIsRiding(!isRiding && rideToNextStop(stores, deviceClock))}
          />
          <Control label="Ride one stop" onPress={() => rideToNextStop(stores, deviceClock)} />
          <Control label="Post a report ahead" onPress={() => postReportAhead(0)} />
          <Control label="Post in 10 seconds" onPress={() => postReportAhead(DELAYED_POST_MS)} />
          {status !== null && <Text style={styles.status}>{status}</Text>}
        </>
      )}
    </View>
  );
}

function Control({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} style={styles.control}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 190,
    maxWidth: 220,
    flexDirection: 'column-reverse',
    borderTopLeftRadius: 14,
    borderBottomLeftRadius: 14,
    backgroundColor: BRAND_COLORS.yellow,
  },
  control: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12 },
  label: { color: BRAND_COLORS.ink, fontSize: 13, fontWeight: '600' },
  status: { padding: 12, color: BRAND_COLORS.ink, fontSize: 12 },
});
