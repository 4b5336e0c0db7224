import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/features/common/ui/controls/search-field';
import { SCREEN_PADDING } from '@/features/common/ui/theme';

interface SiteSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SiteSearchField(props: SiteSearchFieldProps): ReactNode {
  return (
    <View style={styles.container}>
      <SearchField label="Search sites" placeholder="Site, town, station or frequency" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SCREEN_PADDING } });
