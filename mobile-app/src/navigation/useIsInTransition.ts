import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { ScreenProps } from './routeParams';

/** Android's default transition takes 450 ms. */
const TRANSITION_DURATION_MS = 450;

/** Returns whether the tabs are being revealed or covered by a native stack transition. */
export function useIsInTransition(): boolean {
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  const [isInTransition, setIsInTransition] = useState(false);

  useEffect(
    () => navigation.addListener('transitionStart', () => setIsInTransition(true)),
    [navigation],
  );
  // A timer instead of `transitionEnd`, so that a missed event cannot leave the state set.
  useEffect(() => {
    const timer = isInTransition
      ? setTimeout(() => setIsInTransition(false), TRANSITION_DURATION_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isInTransition]);
  return isInTransition;
}
