import type { UseFormReturn } from 'react-hook-form';

import { splitCoordinatePair, type CoordinateTexts } from '@/domain/custom-site/coordinate-input';
import type { SiteFormInput } from '@/domain/custom-site/site-form';

type SiteForm = Pick<UseFormReturn<SiteFormInput>, 'getValues' | 'setValue'>;

export function setCoordinateFields(form: SiteForm, texts: CoordinateTexts): void {
  const options = { shouldDirty: true, shouldValidate: true };
  form.setValue('latitude', texts.latitude, options);
  form.setValue('longitude', texts.longitude, options);
}

/** If either coordinate field holds a whole pair, moves each half to its own field. */
export function distributeCoordinatePair(form: SiteForm): void {
  const { latitude, longitude } = form.getValues();
  const pair = splitCoordinatePair(latitude) ?? splitCoordinatePair(longitude);
  if (pair) setCoordinateFields(form, pair);
}
