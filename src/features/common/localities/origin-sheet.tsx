import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import type { OriginOption } from '@/domain/search/origin-search';
import { LOCATION_STATUS_LABELS } from '@/features/common/location/location-notice';
import {
  useLocationActions,
  useLocationState,
  usePosition,
} from '@/features/common/location/location-provider';
import { SearchField } from '@/features/common/ui/controls/search-field';
import { EmptyState } from '@/features/common/ui/feedback/empty-state';
import { Hint } from '@/features/common/ui/feedback/hint';
import { Sheet } from '@/features/common/ui/feedback/sheet';
import { Card, CardSegment } from '@/features/common/ui/layout/card';
import { ScrollContent } from '@/features/common/ui/layout/screen';
import { Section } from '@/features/common/ui/layout/section';
import { VirtualList } from '@/features/common/ui/layout/virtual-list';
import { SCREEN_PADDING } from '@/features/common/ui/theme';

import { OriginOptionRow } from './origin-option-row';
import { OriginRow } from './origin-row';
import { useOriginName } from './use-origin-name';
import { useOriginSearch } from './use-origin-search';

function PhonePositionRow({ onPress }: { onPress: () => void }): ReactNode {
  const { status } = useLocationState();
  const localityName = useOriginName(usePosition());
  return (
    <Card>
      <OriginRow
        icon={LocateFixed}
        title="Use my location"
        detail={localityName ?? LOCATION_STATUS_LABELS[status]}
        onPress={onPress}
      />
    </Card>
  );
}

/** Sets the origin to a locality, a pasted point or the phone's position. */
export function OriginSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { chooseOrigin, choosePhonePosition } = useLocationActions();
  const searchField = useRef<TextInput>(null);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const { options, isCorrection } = useOriginSearch(query);

  function selectOption(option: OriginOption): void {
    onClose();
    chooseOrigin(option);
  }

  function selectPhonePosition(): void {
    onClose();
    void choosePhonePosition();
  }

  return (
    <Sheet
      title="Measure from"
      isFullHeight
      onShow={() => searchField.current?.focus()}
      onClose={onClose}
    >
      <View style={styles.header}>
        <SearchField
          ref={searchField}
          label="Search towns"
          placeholder="Town, suburb or postcode"
          value={searchText}
          onChangeText={setSearchText}
        />
        {isCorrection && <Section title="Did you mean" />}
      </View>
      {query === '' ? (
        <ScrollContent>
          <PhonePositionRow onPress={selectPhonePosition} />
          <Hint>
            Planning a stop? Search for it to check its TV and radio before you go. Pasted
            coordinates work too.
          </Hint>
        </ScrollContent>
      ) : (
        <VirtualList
          // A new query starts at the top of the list.
          key={query}
          data={options}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === options.length - 1}>
              <OriginOptionRow option={item} onSelect={selectOption} />
            </CardSegment>
          )}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title={`No place matches “${query}”`}
              message="Try a nearby town, a postcode, or coordinates such as -36.73, 146.96."
            />
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 },
});
