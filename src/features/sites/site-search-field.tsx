import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../ui/empty-state';
import { SearchField } from '../ui/search-field';
import { SCREEN_PADDING } from '../ui/theme';

interface SiteSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SiteSearchField(props: SiteSearchFieldProps): ReactNode {
  return (
    <View style={styles.container}>
      <SearchField
        label="Search sites"
        placeholder="Site, area, call sign or frequency"
        {...props}
      />
    </View>
  );
}

export function NoSearchMatches({ query }: { query: string }): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title={`Nothing matches “${query}”`}
      message="Try a town, a mountain, a call sign (2JJJ), a frequency (105.7) or a TV channel (RF 12)."
    />
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SCREEN_PADDING } });
