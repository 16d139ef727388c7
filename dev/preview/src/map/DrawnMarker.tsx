import type { MapMarker } from '@soako/mobile/src/adapters';
import { motion } from '@soako/mobile/src/theme';
import { useState, type ReactElement } from 'react';
import { useDrag } from './useDrag';
import { offsetCoordinates, projectCoordinates, type Viewport } from './viewport';

export function DrawnMarker({
  marker,
  viewport,
}: {
  marker: MapMarker;
  viewport: Viewport;
}): ReactElement {
  const { coordinates, label, anchor, view, onDragEnd } = marker;
  const { offset, handlers } = useDrag((dragOffset) =>
    onDragEnd?.(offsetCoordinates(coordinates, dragOffset, viewport)),
  );
  const { x, y } = projectCoordinates(viewport, coordinates);
  // Only new coordinates glide. The marker follows a camera move at once, as the roads do.
  const viewportKey = JSON.stringify(viewport);
  const coordinatesKey = `${coordinates.lat},${coordinates.lng}`;
  const [lastUpdate, setLastUpdate] = useState({ viewportKey, coordinatesKey, isGliding: false });
  if (lastUpdate.viewportKey !== viewportKey || lastUpdate.coordinatesKey !== coordinatesKey)
    setLastUpdate({
      viewportKey,
      coordinatesKey,
      isGliding: !onDragEnd && lastUpdate.viewportKey === viewportKey,
    });

  return (
    <div
      role="img"
      aria-label={label}
      data-coordinates={coordinatesKey}
      {...(onDragEnd && handlers)}
      style={{
        position: 'absolute',
        left: x + (offset?.x ?? 0),
        top: y + (offset?.y ?? 0),
        transform: `translate(-50%, ${anchor === 'bottom' ? '-100%' : '-50%'})`,
        transition: lastUpdate.isGliding ? `all ${motion.markerGlideMs}ms linear` : 'none',
      }}
    >
      {view}
    </div>
  );
}
