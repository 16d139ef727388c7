import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { getTintFill, radii, serviceTints } from '../../theme';
import { Tricycle } from './Tricycle';
import {
  CargoTruck,
  DebrisTruck,
  SandTruck,
  SewageTanker,
  StoneTruck,
  TowTruck,
  WaterTanker,
} from './trucks';

const DRAWINGS = {
  rubbish: Tricycle,
  contactless: Tricycle,
  supply: SandTruck,
  stone: StoneTruck,
  water: WaterTanker,
  sewage: SewageTanker,
  towing: TowTruck,
  debris: DebrisTruck,
  cargo: CargoTruck,
};

/** Every service, and the supplies other than sand. */
export type VehicleKind = keyof typeof DRAWINGS;

export const vehicleTints: Record<VehicleKind, string> = {
  ...serviceTints,
  stone: serviceTints.supply,
  water: '#22D3EE',
};

export function Vehicle({ kind, width = 96 }: { kind: VehicleKind; width?: number }): ReactElement {
  const Drawing = DRAWINGS[kind];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.6} viewBox="0 0 120 72">
        <Ellipse cx={60} cy={67.5} rx={54} ry={3} fill="#000" opacity={0.38} />
        <Drawing />
      </Svg>
    </View>
  );
}

export function VehicleTile({ kind }: { kind: VehicleKind }): ReactElement {
  return (
    <View
      style={{
        width: 48,
        height: 48,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
        backgroundColor: getTintFill(vehicleTints[kind]),
      }}
    >
      <Vehicle kind={kind} width={42} />
    </View>
  );
}
