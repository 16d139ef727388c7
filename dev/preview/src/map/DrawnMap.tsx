import type { MapProps } from '@soako/mobile/src/adapters';
import { colors, fonts, mapColors } from '@soako/mobile/src/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawnMarker } from './DrawnMarker';
import { useDrag } from './useDrag';
import { useRoads } from './useRoads';
import {
  createSvgPath,
  fitViewport,
  offsetCoordinates,
  type Point,
  type Size,
  type Viewport,
} from './viewport';

const CLICK_TOLERANCE = 4;
const MIN_PIXELS_PER_DEGREE = 100;
const MAX_PIXELS_PER_DEGREE = 400_000;

function panViewport(viewport: Viewport, { x, y }: Point): Viewport {
  return { ...viewport, center: offsetCoordinates(viewport.center, { x: -x, y: -y }, viewport) };
}

function MapCanvas({
  markers,
  route = [],
  focusPoints,
  focusKey,
  topInset = 0,
  onPress,
  size,
}: MapProps & { size: Size }): ReactElement {
  // The user's pan and zoom last until the focus changes.
  const focusId = JSON.stringify([focusPoints, focusKey]);
  const [userCamera, setUserCamera] = useState<{ focusId: string; viewport: Viewport }>();
  const restingViewport =
    userCamera?.focusId === focusId
      ? { ...userCamera.viewport, ...size }
      : fitViewport(focusPoints, size, topInset);

  const { offset, handlers } = useDrag((dragOffset, event) => {
    if (Math.hypot(dragOffset.x, dragOffset.y) > CLICK_TOLERANCE)
      return setUserCamera({ focusId, viewport: panViewport(restingViewport, dragOffset) });
    const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
    onPress?.(
      offsetCoordinates(
        restingViewport.center,
        { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 },
        restingViewport,
      ),
    );
  });
  const viewport = offset ? panViewport(restingViewport, offset) : restingViewport;
  const roads = useRoads(viewport);
  const routePath = createSvgPath(viewport, [route]);

  const zoomMap = (wheelDelta: number): void => {
    const pixelsPerDegree = Math.min(
      Math.max(viewport.pixelsPerDegree * 2 ** (-wheelDelta / 400), MIN_PIXELS_PER_DEGREE),
      MAX_PIXELS_PER_DEGREE,
    );
    setUserCamera({ focusId, viewport: { ...viewport, pixelsPerDegree } });
  };

  return (
    <div
      role="group"
      aria-label="Map"
      {...handlers}
      onWheel={(event) => zoomMap(event.deltaY)}
      style={{
        position: 'absolute',
        inset: 0,
        touchAction: 'none',
        userSelect: 'none',
        cursor: 'grab',
      }}
    >
      <svg aria-hidden {...size} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <path
          d={createSvgPath(viewport, roads.minor)}
          stroke={mapColors.minorRoad}
          strokeWidth={viewport.pixelsPerDegree > 20_000 ? 2.5 : 1}
        />
        <path
          d={createSvgPath(viewport, roads.major)}
          stroke={mapColors.majorRoad}
          strokeWidth={viewport.pixelsPerDegree > 20_000 ? 5 : 2.5}
        />
        <path d={routePath} stroke={colors.accent} strokeWidth={12} opacity={0.2} />
        <path d={routePath} stroke={colors.accent} strokeWidth={5} />
        {roads.isImported && (
          <text
            x={8}
            y={size.height - 32}
            fill={colors.textSecondary}
            fontFamily={fonts.regular}
            fontSize={9}
          >
            © OpenStreetMap contributors
          </text>
        )}
      </svg>
      {markers.map((marker) => (
        <DrawnMarker key={marker.id} marker={marker} viewport={viewport} />
      ))}
    </div>
  );
}

/** A map that needs no tile service. */
export function DrawnMap(props: MapProps): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
      style={[StyleSheet.absoluteFill, { overflow: 'hidden', backgroundColor: mapColors.land }]}
    >
      {size && <MapCanvas {...props} size={size} />}
    </View>
  );
}
