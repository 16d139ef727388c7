import { LinearGradient } from 'expo-linear-gradient';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { Vehicle, type VehicleKind } from '../../ui';

const SKY = ['#0B1220', '#1C1719', '#3A1F0D', '#8A3C08'] as const;
const SCENE_WIDTH = 390;
const SCENE_HEIGHT = 270;
const HORIZON = 210;
const VEHICLE_WIDTH = 250;

const BUILDINGS = [
  { x: -4, width: 50, height: 70 },
  { x: 50, width: 38, height: 110 },
  { x: 92, width: 54, height: 58 },
  { x: 150, width: 34, height: 134 },
  { x: 188, width: 44, height: 84 },
  { x: 236, width: 60, height: 58 },
  { x: 300, width: 40, height: 120 },
  { x: 344, width: 50, height: 78 },
];
const LIT_WINDOWS = [
  { dx: 10, dy: 12 },
  { dx: 24, dy: 26 },
  { dx: 10, dy: 40 },
];

/** The skyline between two copies, which fill a frame that is wider than the scene. */
const SKYLINE = [-SCENE_WIDTH, 0, SCENE_WIDTH].flatMap((offset) =>
  BUILDINGS.map((building) => ({ ...building, x: building.x + offset })),
);

interface SunsetSceneProps {
  vehicle: VehicleKind;
  /** Sets the size. The scene stands on the bottom edge and the sky fills the rest. */
  style: StyleProp<ViewStyle>;
}

export function SunsetScene({ vehicle, style }: SunsetSceneProps): ReactElement {
  const [frame, setFrame] = useState({ width: SCENE_WIDTH, height: SCENE_HEIGHT });
  const scale = Math.min(frame.width / SCENE_WIDTH, frame.height / SCENE_HEIGHT) || 1;
  const visibleWidth = frame.width / scale;
  return (
    <View
      aria-hidden
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
      style={[styles.frame, style]}
    >
      <LinearGradient
        colors={SKY}
        locations={[0, 0.35, 0.66, 0.88]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.layer}>
        <Svg
          width={frame.width}
          height={SCENE_HEIGHT * scale}
          viewBox={`${(SCENE_WIDTH - visibleWidth) / 2} 0 ${visibleWidth} ${SCENE_HEIGHT}`}
        >
          <Circle cx={262} cy={106} r={104} fill="#F08232" opacity={0.12} />
          <Circle cx={262} cy={106} r={92} fill="#F08232" />
          {SKYLINE.map(({ x, width, height }) => (
            <Fragment key={x}>
              <Rect
                x={x}
                y={HORIZON - height}
                width={width}
                height={height + 4}
                rx={2}
                fill="#171A22"
              />
              {LIT_WINDOWS.map(({ dx, dy }) => (
                <Rect
                  key={dy}
                  x={x + dx}
                  y={HORIZON - height + dy}
                  width={6}
                  height={5}
                  fill={colors.link}
                  opacity={0.42}
                />
              ))}
            </Fragment>
          ))}
          <Rect x={-SCENE_WIDTH} y={HORIZON} width={SCENE_WIDTH * 3} height={61} fill="#13171F" />
          <Line
            x1={-SCENE_WIDTH}
            x2={SCENE_WIDTH * 2}
            y1={256}
            y2={256}
            stroke="#3A4252"
            strokeWidth={3}
            strokeDasharray="26 18"
          />
        </Svg>
      </View>
      <View style={[styles.layer, { bottom: 18 * scale }]}>
        <Vehicle kind={vehicle} width={VEHICLE_WIDTH * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  layer: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
});
