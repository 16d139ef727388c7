import type { ReactElement, ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Tank, Truck } from './parts';

function Tipper({ children: load }: { children: ReactNode }): ReactElement {
  return (
    <Truck rearAxles={[24, 42]}>
      {load}
      <Path d="M7 26h73v25H16z" fill="#FBBF24" />
      <Path d="M5 24h70l4-7h14v3.5H82V28.5H6.5z" fill="#FDD663" />
      <Path
        d="M26 32l2 15M40 32l1.5 15M54 32l1 15M68 32l.5 15"
        stroke="#D69A0B"
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Truck>
  );
}

export function SandTruck(): ReactElement {
  return (
    <Tipper>
      <Path d="M14 27c7-3 14-15 27-15 9 0 12 6 19 7s11 5 15 8z" fill="#F1D9A7" />
      <Path d="M41 12c9 0 12 6 19 7s11 5 15 8H50c0-6-4-11-9-15z" fill="#DDBD7C" />
    </Tipper>
  );
}

export function StoneTruck(): ReactElement {
  return (
    <Tipper>
      <Path d="M24 27l4-13 11-6 12 3 9 16z" fill="#6B7689" />
      <Path d="M11 27l4-9 10-3 8 6 1 6zM50 27l3-11 11-3 8 7 2 7z" fill="#9AA4B2" />
      <Path d="M31 27l3-8 9-3 8 5 1 6z" fill="#CBD2DC" />
    </Tipper>
  );
}

export function WaterTanker(): ReactElement {
  return (
    <Truck rearAxles={[24, 42]}>
      <Tank color="#22D3EE" shade="#0EA5C4" highlight="#CFFAFE" />
      <Path d="M44 28c4 5.5 7 9 7 12.5a7 7 0 0 1-14 0c0-3.5 3-7 7-12.5z" fill="#ECFEFF" />
      <Path
        d="M16 36q4-3 8 0t8 0M56 36q4-3 8 0t8 0"
        fill="none"
        stroke="#ECFEFF"
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Truck>
  );
}

export function SewageTanker(): ReactElement {
  return (
    <Truck rearAxles={[24, 42]}>
      <Tank color="#60A5FA" shade="#3B82F6" highlight="#BFDBFE" />
      <Circle cx={30} cy={38} r={7.5} fill="none" stroke="#26344A" strokeWidth={2.8} />
      <Circle cx={30} cy={38} r={2.8} fill="#26344A" />
      <Path
        d="M30 45.5H13c-6 0-8 4-8 12"
        fill="none"
        stroke="#26344A"
        strokeWidth={2.8}
        strokeLinecap="round"
      />
      <Path d="M60 30c3 4 5 6.5 5 9a5 5 0 0 1-10 0c0-2.5 2-5 5-9z" fill="#EFF6FF" />
    </Truck>
  );
}

export function TowTruck(): ReactElement {
  return (
    <Truck rearAxles={[32]}>
      <Path d="M66 42L22 13" stroke="#FF8A33" strokeWidth={6} strokeLinecap="round" />
      <Path d="M44 42l-3-16" stroke="#C4CBD8" strokeWidth={3.2} strokeLinecap="round" />
      <Circle cx={21} cy={12.5} r={4.4} fill="#EEF1F6" />
      <Path d="M17.5 14v12" stroke="#C4CBD8" strokeWidth={1.6} />
      <Path
        d="M17.5 25v3a3.4 3.4 0 1 1-3.4 3.4"
        fill="none"
        stroke="#EEF1F6"
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Path d="M10 43a3 3 0 0 1 3-3h45l6-8h16v20H10z" fill="#FF6B00" />
      <Path
        d="M18 50l5-7M27 50l5-7M36 50l5-7M45 50l5-7"
        stroke="#0A0D12"
        strokeWidth={2.8}
        opacity={0.55}
      />
      <Rect x={89} y={17.5} width={10} height={4.5} rx={2} fill="#FBBF24" />
    </Truck>
  );
}

export function DebrisTruck(): ReactElement {
  return (
    <Truck rearAxles={[30]}>
      <Path d="M52 28l15-19 4 3-13 16z" fill="#D8B384" />
      <Path d="M19 28l3-10 11-3 5 13z" fill="#8793A8" />
      <Rect
        x={35}
        y={15}
        width={17}
        height={10}
        rx={1.5}
        transform="rotate(14 43 20)"
        fill="#F59E7B"
      />
      <Path d="M50 28l4-8 9 1 7 7z" fill="#C4CBD8" />
      <Path d="M28 18l2-9 7 8z" fill="#A5E4F5" />
      <Path d="M6 33l8-7h60l7 7-11 18H17z" fill="#FB7185" />
      <Path d="M6 33l8-7h60l7 7z" fill="#FDA4AF" />
      <Path
        d="M30 36v12M44 36v12M58 36v12"
        stroke="#D9485F"
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Truck>
  );
}

export function CargoTruck(): ReactElement {
  return (
    <Truck rearAxles={[28]}>
      <Rect x={8} y={12} width={72} height={40} rx={4} fill="#A78BFA" />
      <Path d="M8 44h72v4a4 4 0 0 1-4 4H12a4 4 0 0 1-4-4z" fill="#8463EE" />
      <Path d="M46 18l10 5v11l-10 5-10-5V23z" fill="#F3EEFF" />
      <Path
        d="M36 23l10 5 10-5M46 28v11"
        fill="none"
        stroke="#A78BFA"
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
      <Path d="M18 24h11M21 29h8M24 34h5" stroke="#F3EEFF" strokeWidth={2} strokeLinecap="round" />
    </Truck>
  );
}
