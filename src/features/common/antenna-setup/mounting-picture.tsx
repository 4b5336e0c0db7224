import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Mounting } from '@/domain/reception/antenna-setup';
import type { TransmitterType } from '@/domain/sites/site';
import { useTheme } from '@/features/common/ui/theme';

/** `arrowPath` leaves the antenna's front, the end with the short rods. */
const ANTENNA_DRAWINGS = {
  H: {
    label: 'An antenna with its rods lying flat and the short rods at the front',
    framePath: 'M5 27L69 13M36 20V50',
    rodsPath: 'M2 22L25 33M15 18L37 28M29 15L48 24M42 13L58 20M55 10L68 16',
    arrowPath: 'M76 11.5L89 8.5M83 5L89 8.5L85 14',
  },
  V: {
    label: 'An antenna with its rods standing upright and the short rods at the front',
    framePath: 'M5 20H69M30 20V50',
    rodsPath: 'M9 2V38M23 4V36M37 6V34M51 8V32M65 10V30',
    arrowPath: 'M76 20H89M84 15L89 20L84 25',
  },
};

function Picture({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={92} height={52} viewBox="0 0 92 52">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={2.5}>
          {children}
        </G>
      </Svg>
    </View>
  );
}

function AntennaPicture({ polarisation }: { polarisation: 'H' | 'V' }): ReactNode {
  const { colors } = useTheme();
  const { label, framePath, rodsPath, arrowPath } = ANTENNA_DRAWINGS[polarisation];
  return (
    <Picture label={label}>
      <Path d={framePath} stroke={colors.textSecondary} />
      <Path d={rodsPath} stroke={colors.accent} strokeWidth={3} />
      <Path d={arrowPath} stroke={colors.text} strokeWidth={2} />
    </Picture>
  );
}

function PortableRadioPicture(): ReactNode {
  const { colors } = useTheme();
  return (
    <Picture label="A radio with its back facing the transmitter">
      <Path d="M46 16V3M41 8L46 3L51 8" stroke={colors.text} strokeWidth={2} />
      <Rect x={20} y={22} width={52} height={28} rx={6} stroke={colors.accent} strokeWidth={3} />
      <Circle cx={35} cy={36} r={7} stroke={colors.textSecondary} />
      <Path d="M50 30H64M50 36H64M50 42H58" stroke={colors.textSecondary} />
    </Picture>
  );
}

interface MountingPictureProps {
  type: TransmitterType;
  mounting: Mounting;
}

/** Where either polarisation may work, it shows the one to try first. */
export function MountingPicture({ type, mounting }: MountingPictureProps): ReactNode {
  if (type === 'AM') return <PortableRadioPicture />;
  return <AntennaPicture polarisation={mounting === 'V' ? 'V' : 'H'} />;
}
