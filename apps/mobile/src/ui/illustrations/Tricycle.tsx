import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { RubbishBag, Wheel } from './parts';

export function Tricycle(): ReactElement {
  return (
    <>
      <RubbishBag x={37} y={22} color="#8793A8" />
      <RubbishBag x={23} y={27} color="#566074" />
      <RubbishBag x={51} y={27} color="#6B778D" />
      <Path d="M10 30h55v21a3 3 0 0 1-3 3H13a3 3 0 0 1-3-3z" fill="#4ADE80" />
      <Rect x={8} y={28} width={59} height={4.5} rx={2} fill="#86EFAC" />
      <Path
        d="M22 36v13M37.5 36v13M53 36v13"
        stroke="#22A55A"
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Path
        d="M62 55h24l8-13"
        fill="none"
        stroke="#566074"
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={70} y={45} width={14} height={9} rx={2} fill="#8793A8" />
      <Rect x={66} y={38.5} width={15} height={5} rx={2.5} fill="#26344A" stroke="#566074" />
      <Path d="M79 43c0-6 5-8.5 13-8l2.5 7-9 4z" fill="#EEF1F6" />
      <Wheel x={34} radius={9} />
      <Wheel x={102} radius={9} />
      <Path
        d="M102 58L91.5 26.5 84 24.5"
        fill="none"
        stroke="#C4CBD8"
        strokeWidth={2.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M91.5 52a12.5 12.5 0 0 1 20-2.5"
        fill="none"
        stroke="#4ADE80"
        strokeWidth={2.8}
        strokeLinecap="round"
      />
      <Circle cx={98} cy={33} r={3.6} fill="#FBBF24" />
    </>
  );
}
