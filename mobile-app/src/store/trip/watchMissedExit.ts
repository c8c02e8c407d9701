import { getStop } from '@gleisfunk/domain';

import { getTranslator } from '../../i18n/translator';
import type { LocalNotification } from '../../ports';
import { runInBackground } from '../../services/logError';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import type { TripStores } from './createTripStores';

/** Notifies the rider when a fix shows that they have ridden past the exit. */
export function watchMissedExit(context: StoreContext, stores: CoreStores & TripStores): void {
  const unsubscribe = stores.trip.subscribe(({ trip }, previous) => {
    const hasJustPassedExit =
      trip?.position.deviation === 'pastExit' && previous.trip?.position.deviation !== 'pastExit';
    if (!hasJustPassedExit || !stores.tripPreferences.getState().isReminderEnabled) {
      return;
    }
    const t = getTranslator(stores.settings.getState().locale);
    const station = getStop(trip.leg, trip.leg.exitIndex).name;
    const notification: LocalNotification = {
      id: 'missed-exit',
      channel: 'reminders',
      title: t('trip.deviation.pastExit.title', { station }),
      body: t('trip.deviation.pastExit.message'),
      target: { kind: 'reminder' },
    };
    runInBackground('Presenting the missed exit', context.localNotifier.present(notification));
    stores.alerts.getState().showBanner({ ...notification, report: null });
  });
  context.addCleanup(unsubscribe);
}
