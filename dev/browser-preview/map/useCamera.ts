import type { MapSurfaceProps } from '@gleisfunk/mobile-app/src/ports';
import { select } from 'd3-selection';
import { zoom, zoomTransform, type D3ZoomEvent, type ZoomTransform } from 'd3-zoom';
import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';

import { getFittingTransform, getVisibleBounds, type Size } from './projection';

/** Pixels per planar unit: from all of the region down to a single station. */
const SCALE_EXTENT: [number, number] = [0.002, 4];
const CLICK_TOLERANCE_PX = 4;

type CameraProps = Pick<MapSurfaceProps, 'ref' | 'initialBounds' | 'onViewportChange'>;
type ZoomEvent = D3ZoomEvent<HTMLDivElement, unknown>;

/** Lets `element` pan and zoom. Returns `null` until the element has a size. */
export function useCamera(
  element: HTMLDivElement | null,
  props: CameraProps,
): ZoomTransform | null {
  const { ref, initialBounds, onViewportChange } = props;
  const [transform, setTransform] = useState<ZoomTransform | null>(null);
  const [behavior] = useState(() =>
    zoom<HTMLDivElement, unknown>().scaleExtent(SCALE_EXTENT).clickDistance(CLICK_TOLERANCE_PX),
  );
  /** The last non-zero size; the element of an inactive screen has none. */
  const size = useRef<Size | null>(null);
  const requestedBounds = useRef(initialBounds);
  const emitViewportChange = useEffectEvent(onViewportChange);

  useImperativeHandle(ref, () => ({
    fitBounds(bounds) {
      requestedBounds.current = bounds;
      if (element && size.current) {
        behavior.transform(select(element), getFittingTransform(bounds, size.current));
      }
    },
  }));

  useLayoutEffect(() => {
    if (!element) {
      return;
    }
    const selection = select(element).call(behavior);
    behavior
      .on('zoom', (event: ZoomEvent) => setTransform(event.transform))
      .on('end', (event: ZoomEvent) => {
        if (size.current) {
          emitViewportChange(getVisibleBounds(event.transform, size.current));
        }
      });

    const observer = new ResizeObserver(() => {
      const previous = size.current;
      const next = { width: element.clientWidth, height: element.clientHeight };
      if (next.width === 0 || next.height === 0) {
        return;
      }
      size.current = next;
      if (previous === null) {
        behavior.transform(selection, getFittingTransform(requestedBounds.current, next));
      } else {
        const center = zoomTransform(element).invert([previous.width / 2, previous.height / 2]);
        behavior.translateTo(selection, ...center);
      }
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      selection.on('.zoom', null);
    };
  }, [behavior, element]);

  return transform;
}
