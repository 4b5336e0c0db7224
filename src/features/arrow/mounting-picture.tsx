import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Mounting } from '../../domain/antenna-setup';
import type { TransmitterType } from '../../domain/site';
import { useTheme } from '../ui/theme';

/** An antenna on a mast above a house. The rods are a separate path, drawn in the accent colour. */
const ANTENNA_DRAWINGS = {
  H: {
    label: 'An antenna with its rods lying flat',
    framePath: 'M25 33L59 9M42 21V50',
    rodsPath: 'M3 33H47M19 24H57M33 16H65M46 9H72',
  },
  V: {
    label: 'An antenna with its rods standing upright',
    framePath: 'M12 24H72M42 24V50',
    rodsPath: 'M12 3V45M32 6V42M52 9V39M72 12V36',
  },
};

/** A house on the ground, which shows which way is flat. */
const HOUSE_PATH = 'M23 60L42 50L61 60M28 58V70M56 58V70M42 64V70M10 70H74';

function Picture({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={77} height={66} viewBox="0 0 84 72">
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
      <Path d={HOUSE_PATH + framePath} stroke={colors.textSecondary} />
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
