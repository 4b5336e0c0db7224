import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { distributeCoordinatePair, setCoordinateFields } from './coordinate-fields';
import { FieldRow } from './field-row';
import type { FormTextInputProps } from './form-text-input';
import { FormWarning } from './form-warning';
import { MyLocationButton } from './my-location-button';
import { isInAustralia, isMinusSignMissing } from '../../domain/australia-bounds';
import { formatCoordinateTexts, parseCoordinates } from '../../domain/coordinate-input';
import type { SiteFormInput } from '../../domain/site-form';
import { Card } from '../ui/card';
import { Hint } from '../ui/hint';

/** A half-typed longitude such as "15" is outside Australia, so the warning waits for a pause. */
const LONGITUDE_DEBOUNCE_MS = 400;

/** A tip while the coordinates are blank, and a warning while they are outside Australia. */
function CoordinateAdvice(): ReactNode {
  const form = useFormContext<SiteFormInput>();
  const [latitude, longitude] = useWatch({
    control: form.control,
    name: ['latitude', 'longitude'],
  });
  const [debouncedLongitude] = useDebounce(longitude, LONGITUDE_DEBOUNCE_MS);
  if (latitude === '' && longitude === '') {
    return <Hint>You can paste both into either box.</Hint>;
  }
  const coordinates = parseCoordinates({ latitude, longitude: debouncedLongitude });
  if (coordinates === null || isInAustralia(coordinates)) return null;
  if (!isMinusSignMissing(coordinates)) {
    return (
      <FormWarning message="This is outside mainland Australia and Tasmania. You can still save it." />
    );
  }
  const southernLatitude = String(-Number(formatCoordinateTexts(coordinates).latitude));
  return (
    <FormWarning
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
    // The iOS number pads have no minus sign, and Android's have no hemisphere letters.
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
    autoCapitalize: 'characters',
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
