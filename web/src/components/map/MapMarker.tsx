import { mdiMapMarker } from '@mdi/js';
import type { Coordinates } from '@shelfroute/core/geo';
import { colors } from '@shelfroute/core/theme';
import { Marker, type PositionAnchor } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useMemo } from 'react';
import { createPortal } from 'react-dom';

import { Icon } from '../Icon';
import { useMap } from './useMap';

interface MapMarkerProps {
  position: Coordinates;
  /** The accessible name. */
  label: string;
  anchor?: PositionAnchor;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Coordinates) => void;
  /** Replaces the pin. */
  children?: ReactNode;
}

export function MapMarker({ position, label, onDragEnd, children, ...props }: MapMarkerProps) {
  const map = useMap();
  const anchor = props.anchor ?? (children ? 'center' : 'bottom');
  const draggable = onDragEnd !== undefined;
  const marker = useMemo(
    () => new Marker({ element: document.createElement('div'), anchor, draggable }),
    [anchor, draggable],
  );
  const reportDragEnd = useEffectEvent(() => {
    const { lat, lng } = marker.getLngLat().wrap();
    onDragEnd?.({ lat, lon: lng });
  });

  useEffect(() => {
    marker.setLngLat([position.lon, position.lat]);
  }, [marker, position.lat, position.lon]);

  useEffect(() => {
    marker.getElement().setAttribute('role', 'img');
    marker.getElement().setAttribute('aria-label', label);
    marker.addTo(map);
    const subscription = marker.on('dragend', () => reportDragEnd());
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [marker, map, label]);

  return createPortal(
    children ?? (
      // The pin's tip is 2/24 of its size above the bottom of the icon.
      <div style={{ display: 'flex', marginBottom: -4 }}>
        <Icon path={mdiMapMarker} size={44} color={colors.primary} />
      </div>
    ),
    marker.getElement(),
  );
}
