import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { CapacityStep } from '@/components/admin/import/CapacityStep';
import { ColumnsStep } from '@/components/admin/import/ColumnsStep';
import { toPreviewOptions, type ImportSettings } from '@/components/admin/import/importSettings';
import { PreviewStep } from '@/components/admin/import/PreviewStep';
import { ReadingFallback } from '@/components/admin/import/ReadingFallback';
import { StepHeader, type ImportStep } from '@/components/admin/import/StepHeader';
import { useTimetablePreview, type TimetableUpload } from '@/hooks/useTimetableImport';
import type { TimetableImportResult } from '@/lib/api/schema';
import type { PreviewOptions } from '@/lib/api/timetableImport';

interface UploadStepsProps {
  upload: TimetableUpload;
  form: UseFormReturn<ImportSettings>;
  onChooseAnotherFile: () => void;
  onImported: (result: TimetableImportResult) => void;
}

/** The steps that follow the choice of a file. */
export const UploadSteps = ({
  upload,
  form,
  onChooseAnotherFile,
  onImported,
}: UploadStepsProps) => {
  const [step, setStep] = useState<Exclude<ImportStep, 'file'>>('columns');
  const [options, setOptions] = useState<PreviewOptions>({});
  const query = useTimetablePreview(upload, options);
  const preview = query.data;

  const changeOptions = (changes: PreviewOptions) => setOptions({ ...options, ...changes });
  const goBack = {
    columns: onChooseAnotherFile,
    capacity: () => setStep('columns'),
    preview: () => setStep('capacity'),
  }[step];

  return (
    <>
      <StepHeader step={step} subtitle={upload.file.name} onBack={goBack} />
      {!preview && (
        <ReadingFallback
          query={query}
          onChangeOptions={changeOptions}
          onChooseAnotherFile={onChooseAnotherFile}
        />
      )}
      {preview && step === 'columns' && (
        <ColumnsStep
          preview={preview}
          isUpdating={query.isFetching}
          options={options}
          control={form.control}
          onChangeOptions={changeOptions}
          onContinue={form.handleSubmit(() => setStep('capacity'))}
        />
      )}
      {preview && step === 'capacity' && (
        <CapacityStep
          preview={preview}
          control={form.control}
          onContinue={form.handleSubmit(() => setStep('preview'))}
        />
      )}
      {preview && step === 'preview' && (
        <PreviewStep
          upload={upload}
          options={{ ...options, ...toPreviewOptions(form.getValues(), preview) }}
          settings={form.getValues()}
          onImported={onImported}
        />
      )}
    </>
  );
};
