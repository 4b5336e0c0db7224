import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { distributeCoordinatePair } from './coordinate-fields';
import { DiscardGuard } from './discard-guard';
import { EditorHeader } from './editor-header';
import { FormScrollView } from './form-scroll-view';
import { SaveFailureNotice } from './save-failure-notice';
import { SiteCard } from './site-card';
import { TransmitterCards } from './transmitter-cards';
import { useSaveSite } from './use-save-site';
import { siteFormSchema, type SiteFormInput } from '../../domain/site-form';
import type { IndexedSite } from '../../domain/site-index';
import { Screen } from '../ui/screen';

interface SiteEditorFormProps {
  defaultValues: SiteFormInput;
  /** The site being edited. Omit it to create one. */
  storedSite?: IndexedSite;
}

export function SiteEditorForm({ defaultValues, storedSite }: SiteEditorFormProps): ReactNode {
  const form = useForm({ defaultValues, resolver: zodResolver(siteFormSchema) });
  const { isDirty } = form.formState;
  const { saveStatus, saveSite } = useSaveSite(storedSite);
  const isSaved = saveStatus === 'saved';

  // Closing from an effect lets `DiscardGuard` release the screen first.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved]);

  function submitForm(): void {
    // Pressing Save does not blur the focused field.
    distributeCoordinatePair(form);
    void form.handleSubmit(saveSite)();
  }

  return (
    <Screen>
      <EditorHeader
        title={storedSite ? 'Edit site' : 'New site'}
        isSaving={saveStatus === 'saving'}
        onSave={submitForm}
      />
      {saveStatus === 'failed' && <SaveFailureNotice />}
      <FormProvider {...form}>
        <FormScrollView>
          <SiteCard />
          <TransmitterCards />
        </FormScrollView>
      </FormProvider>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  );
}
