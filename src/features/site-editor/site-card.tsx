import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { formatNegatedLatitude, parseCoordinates } from '@/domain/custom-site/coordinate-input';
import type { SiteFormInput } from '@/domain/custom-site/site-form';
import { isInAustralia, isMinusSignMissing } from '@/domain/geo/australia-bounds';
import { Hint } from '@/features/common/ui/feedback/hint';
import { Card } from '@/features/common/ui/layout/card';

import { distributeCoordinatePair, setCoordinateFields } from './coordinate-fields';
import { FieldMessage } from './inputs/field-message';
import { FieldRow } from './inputs/field-row';
import { ALPHANUMERIC_KEYBOARD, type FormTextInputProps } from './inputs/form-text-input';
import { MyLocationButton } from './my-location-button';

/** A partly typed coordinate such as "15" is outside Australia, so the warning is debounced. */
const WARNING_DEBOUNCE_MS = 400;

/** A tip while the coordinates are blank, and a warning while they are outside Australia. */
function CoordinateAdvice(): ReactNode {
  const form = useFormContext<SiteFormInput>();
  const [latitude, longitude] = useWatch({
    control: form.control,
    name: ['latitude', 'longitude'],
  });
  const [debouncedLatitude] = useDebounce(latitude, WARNING_DEBOUNCE_MS);
  const [debouncedLongitude] = useDebounce(longitude, WARNING_DEBOUNCE_MS);
  if (latitude === '' && longitude === '') {
    return <Hint>Paste both, or a map link, in either box.</Hint>;
  }
  const coordinates = parseCoordinates({
    latitude: debouncedLatitude,
    longitude: debouncedLongitude,
  });
  if (coordinates === null || isInAustralia(coordinates)) return null;
  if (!isMinusSignMissing(coordinates)) {
    return (
      <FieldMessage
        tone="warning"
        message="This is outside mainland Australia and Tasmania. You can still save it."
      />
    );
  }
  const southernLatitude = formatNegatedLatitude(coordinates);
  return (
    <FieldMessage
      tone="warning"
      message="This is north of the equator. Australian latitudes have a minus sign."
      action={{
        label: `Change to ${southernLatitude}`,
        onPress: () => setCoordinateFields(form, { latitude: southernLatitude, longitude }),
      }}
    />
  );
}

/** The site's name and position. */
export function SiteCard(): ReactNode {
  const form = useFormContext<SiteFormInput>();
  const coordinateProps: Partial<FormTextInputProps> = {
    ...ALPHANUMERIC_KEYBOARD,
    // Never on a keystroke: "-34.0, 1" is already a valid pair.
    onPaste: () => distributeCoordinatePair(form),
    onBlur: () => distributeCoordinatePair(form),
  };
  return (
    <Card style={styles.card}>
      <FieldRow
        fields={[{ name: 'name', label: 'Name', nextName: 'latitude', autoCapitalize: 'words' }]}
      />
      <FieldRow
        fields={[
          {
            ...coordinateProps,
            name: 'latitude',
            label: 'Latitude',
            placeholder: 'e.g. -33.87',
            nextName: 'longitude',
          },
          {
            ...coordinateProps,
            name: 'longitude',
            label: 'Longitude',
            placeholder: 'e.g. 151.21',
            nextName: 'transmitters.0.frequency',
          },
        ]}
      />
      <CoordinateAdvice />
      <MyLocationButton />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12, padding: 16 } });
