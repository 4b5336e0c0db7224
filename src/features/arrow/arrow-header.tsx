import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/features/common/ui/controls/icon-button';
import { Touchable } from '@/features/common/ui/controls/touchable';
import { Icon } from '@/features/common/ui/icon';
import { StackHeader } from '@/features/common/ui/layout/headers';
import { Text } from '@/features/common/ui/text';

/** Keeps the site's name smaller than the turn instruction below it. */
const MAX_TITLE_FONT_SCALE = 1.4;

interface ArrowHeaderProps {
  siteName: string;
  onOpenPicker: () => void;
  onExpand: () => void;
}

export function ArrowHeader({ siteName, onOpenPicker, onExpand }: ArrowHeaderProps): ReactNode {
  return (
    <StackHeader
      action={<IconButton icon={Maximize2} size={22} label="Expand" onPress={onExpand} />}
    >
      <Touchable
        label={`${siteName}, change site`}
        onPress={onOpenPicker}
        style={styles.pickerButton}
      >
        <Text
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          isCentred
        >
          {siteName}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  pickerButton: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 4 },
});
