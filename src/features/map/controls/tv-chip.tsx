import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import type { TvRecommendation } from '@/domain/reception/tv-recommendation';
import type { IndexedSite } from '@/domain/sites/site-index';
import { useOriginName } from '@/features/common/localities/use-origin-name';
import { useLocationActions } from '@/features/common/location/location-provider';
import { SignalBars } from '@/features/common/reception/signal-grade-label';
import { TvChoicesSheet } from '@/features/common/reception/tv-choices-sheet';
import { Touchable } from '@/features/common/ui/controls/touchable';
import { Icon } from '@/features/common/ui/icon';
import { Card } from '@/features/common/ui/layout/card';
import { Text } from '@/features/common/ui/text';
import { BRAND_THEME, CONTROL_RADIUS, ThemeContext } from '@/features/common/ui/theme';
import { TEXT_VARIANTS } from '@/features/common/ui/typography';

/** The chip covers the map. Its sheet has the same information at the full text size. */
const MAX_FONT_SCALE = 1.3;

function ChipText({ variant = 'label', ...props }: ComponentProps<typeof Text>): ReactNode {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const style = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return <Text variant={variant} allowFontScaling={false} style={style} {...props} />;
}

function PhonePositionButton(): ReactNode {
  const { choosePhonePosition } = useLocationActions();
  return (
    <Touchable label="Use my location" onPress={choosePhonePosition} style={styles.link}>
      <ChipText variant="caption" color="accent" isCentred>
        {'Use my\nlocation'}
      </ChipText>
    </Touchable>
  );
}

interface TvChipProps {
  origin: Origin;
  recommendations: readonly TvRecommendation[];
  onSelectSite: (site: IndexedSite) => void;
}

/** Names `origin` and its best TV site, and opens the choices there. */
export function TvChip({ origin, recommendations, onSelectSite }: TvChipProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = `TV at ${useOriginName(origin) ?? 'your location'}`;
  const [bestChoice] = recommendations;
  const siteName = bestChoice?.site.name ?? 'none in range';
  const signalGrade = bestChoice?.signalGrade;
  const label = `${title}: ${siteName}`;

  return (
    <>
      <ThemeContext value={BRAND_THEME}>
        <Card style={styles.card}>
          <Touchable
            label={signalGrade ? `${label}, ${signalGrade} estimate` : label}
            onPress={() => setIsSheetOpen(true)}
            style={styles.summary}
          >
            {signalGrade && <SignalBars signalGrade={signalGrade} />}
            <View style={styles.texts}>
              <ChipText color="textSecondary">{title}:</ChipText>
              <ChipText variant="labelStrong">{siteName}</ChipText>
            </View>
            <Icon icon={ChevronDown} size={16} color="textSecondary" />
          </Touchable>
          {isChosenOrigin(origin) && <PhonePositionButton />}
        </Card>
      </ThemeContext>
      {isSheetOpen && (
        <TvChoicesSheet
          title={title}
          recommendations={recommendations}
          origin={origin}
          onSelect={({ site }) => onSelectSite(site)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: CONTROL_RADIUS },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 4,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  link: {
    paddingHorizontal: 12,
    borderLeftWidth: 1,
    borderColor: BRAND_THEME.colors.border,
  },
});
