import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Mounting } from '../../domain/antenna-setup';
import type { TransmitterType } from '../../domain/site';
import { useTheme } from '../ui/theme';

/** An antenna on a mast and a roof. The rods are a separate path, drawn in the accent colour. */
const ANTENNA_DRAWINGS = {
  H: {
    label: 'An antenna with its rods lying flat',
    framePath: 'M30 40L56 8M42 26V58',
    rodsPath: 'M6 40H54M17 30.5H58M28 22H61M37 14.5H64M46 8H66',
  },
  V: {
    label: 'An antenna with its rods standing upright',
    framePath: 'M12 27H72M42 27V58',
    rodsPath: 'M12 4V50M24 8V46M36 11V43M48 13V41M60 15V39M72 17V37',
  },
};

const ROOF_PATH = 'M18 69L42 58L66 69';

function Picture({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={74} height={64} viewBox="0 0 84 72">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={2.5}>
          {children}
        </G>
      </Svg>
    </View>
  );
}

function AntennaPicture({ polarisation }: { polarisation: 'H' | 'V' }): ReactNode {
  const { colors } = useTheme();
  const { label, framePath, rodsPath } = ANTENNA_DRAWINGS[polarisation];
  return (
    <Picture label={label}>
      <Path d={ROOF_PATH + framePath} stroke={colors.textSecondary} />
      <Path d={rodsPath} stroke={colors.accent} strokeWidth={3.5} />
    </Picture>
  );
}

function PortableRadioPicture(): ReactNode {
  const { colors } = useTheme();
  return (
    <Picture label="A radio with its back facing the transmitter">
      <Path d="M42 27V5M33 14L42 5L51 14" stroke={colors.accent} strokeWidth={3.5} />
      <G stroke={colors.textSecondary}>
        <Rect x={12} y={34} width={60} height={34} rx={6} />
        <Circle cx={30} cy={51} r={9} />
        <Path d="M48 44H64M48 51H64M48 58H56" />
      </G>
    </Picture>
  );
}

interface MountingPictureProps {
  type: TransmitterType;
  mounting: Mounting;
}

/** One antenna when the mounting is definite, otherwise both. */
export function MountingPicture({ type, mounting }: MountingPictureProps): ReactNode {
  if (type === 'AM') return <PortableRadioPicture />;
  return (
    <>
      {mounting !== 'V' && <AntennaPicture polarisation="H" />}
      {mounting !== 'H' && <AntennaPicture polarisation="V" />}
    </>
  );
}
