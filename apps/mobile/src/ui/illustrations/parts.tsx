import type { ReactElement, ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

export function Wheel({ x, radius = 8 }: { x: number; radius?: number }): ReactElement {
  return (
    <>
      <Circle
        cx={x}
        cy={67 - radius}
        r={radius}
        fill="#090C11"
        stroke="#566074"
        strokeWidth={1.2}
      />
      <Circle cx={x} cy={67 - radius} r={radius * 0.42} fill="#C4CBD8" />
    </>
  );
}

/** A chassis, cab and wheels around the body in `children`. */
export function Truck({
  rearAxles,
  children,
}: {
  rearAxles: number[];
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <Rect x={9} y={51} width={78} height={6} rx={2} fill="#566074" />
      {children}
      <Path
        d="M83 26a4 4 0 0 1 4-4h13a7 7 0 0 1 6.2 3.8l5.8 11.4a9 9 0 0 1 1 4V55a3 3 0 0 1-3 3H83z"
        fill="#EEF1F6"
      />
      <Path d="M83 50h30v5a3 3 0 0 1-3 3H83z" fill="#C4CBD8" />
      <Path d="M90 27h9.5a3.5 3.5 0 0 1 3.1 1.9L107.3 38H90z" fill="#26344A" />
      <Rect x={90} y={42} width={5} height={1.8} rx={0.9} fill="#566074" />
      <Rect x={109.5} y={44} width={4} height={4} rx={1.2} fill="#FBBF24" />
      {[...rearAxles, 97].map((x) => (
        <Wheel key={x} x={x} />
      ))}
    </>
  );
}

export function Tank({
  color,
  shade,
  highlight,
}: {
  color: string;
  shade: string;
  highlight: string;
}): ReactElement {
  return (
    <>
      <Rect x={36} y={14} width={16} height={8} rx={2} fill="#C4CBD8" />
      <Rect x={8} y={20} width={72} height={31} rx={15.5} fill={color} />
      <Path d="M8.6 40h70.8A15.5 15.5 0 0 1 64.5 51h-41A15.5 15.5 0 0 1 8.6 40z" fill={shade} />
      <Path d="M24 25.5h38" stroke={highlight} strokeWidth={2.4} strokeLinecap="round" />
    </>
  );
}

export function RubbishBag({ x, y, color }: { x: number; y: number; color: string }): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y})`}
      d="M0-9c7 2 11 8 10 15H-10c-1-7 3-13 10-15zM0-8l-4.5-6 4.5 1.5 4.5-1.5z"
      fill={color}
    />
  );
}
