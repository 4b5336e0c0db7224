import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';

import {
  siteFormSchema,
  type SiteFormInput,
  type SiteFormOutput,
} from '@/domain/custom-site/site-form';
import { isMinusSignMissing } from '@/domain/geo/australia-bounds';
import type { IndexedSite } from '@/domain/sites/site-index';
import { Screen } from '@/features/common/ui/layout/screen';

import { distributeCoordinatePair } from './coordinate-fields';
import { DiscardGuard } from './discard-guard';
import { EditorHeader } from './editor-header';
import { FormScrollView } from './form-scroll-view';
import { MinusSignSheet } from './minus-sign-sheet';
import { SaveFailureNotice } from './save-failure-notice';
import { SiteCard } from './site-card';
import { TransmitterCards } from './transmitter-cards';
import { useSaveSite } from './use-save-site';

interface SiteEditorFormProps {
  defaultValues: SiteFormInput;
  /** The site being edited. Omit it to create one. */
  storedSite?: IndexedSite;
}

export function SiteEditorForm({ defaultValues, storedSite }: SiteEditorFormProps): ReactNode {
  const form = useForm({ defaultValues, resolver: zodResolver(siteFormSchema) });
  // React Compiler would cache reads of `form.formState` and `form.watch`, so use the hooks.
  const { isDirty } = useFormState({ control: form.control });
  const [unconfirmedOutput, setUnconfirmedOutput] = useState<SiteFormOutput | null>(null);
  const { saveState, saveSite } = useSaveSite(storedSite);
  const isSaved = saveState.status === 'saved';

  // Closing from an effect lets `DiscardGuard` release the screen first.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved]);

  function requestSave(output: SiteFormOutput): void {
    if (isMinusSignMissing(output)) setUnconfirmedOutput(output);
    else void saveSite(output);
  }

  function submitForm(): void {
    // Pressing Save does not blur the focused field.
    distributeCoordinatePair(form);
    void form.handleSubmit(requestSave)();
  }

  function correctLatitude(latitudeText: string): void {
    setUnconfirmedOutput(null);
    form.setValue('latitude', latitudeText, { shouldDirty: true });
    submitForm();
  }

  function confirmLatitude(output: SiteFormOutput): void {
    setUnconfirmedOutput(null);
    void saveSite(output);
  }

  return (
    <Screen>
      <EditorHeader
        title={storedSite ? 'Edit site' : 'New site'}
        isSaving={saveState.status === 'saving'}
        onSave={submitForm}
      />
      {saveState.status === 'failed' && <SaveFailureNotice error={saveState.error} />}
      <FormProvider {...form}>
        <FormScrollView>
          <SiteCard />
          <TransmitterCards />
        </FormScrollView>
      </FormProvider>
      {unconfirmedOutput && (
        <MinusSignSheet
          coordinates={unconfirmedOutput}
          onCorrect={correctLatitude}
          onConfirm={() => confirmLatitude(unconfirmedOutput)}
          onClose={() => setUnconfirmedOutput(null)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  );
}
