import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '../../theme/themes';

const HIDDEN = [{ visibility: 'off' }];

/** Desaturates Android's base map. It hides Google's own stations and tracks, which the app draws. */
export function createGoogleMapStyle({ colors }: Theme): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSubtle }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { featureType: 'administrative', elementType: 'geometry', stylers: HIDDEN },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.mapPark }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.mapStreet }] },
    { featureType: 'transit', stylers: HIDDEN },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  ];
}
