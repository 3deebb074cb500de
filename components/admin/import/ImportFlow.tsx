import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FileStep } from '@/components/admin/import/FileStep';
import { ImportResult } from '@/components/admin/import/ImportResult';
import { DEFAULT_SETTINGS } from '@/components/admin/import/importSettings';
import { StepHeader } from '@/components/admin/import/StepHeader';
import { UploadSteps } from '@/components/admin/import/UploadSteps';
import { navigateBack } from '@/components/navigation/ScreenHeader';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { useServices } from '@/contexts/ServicesContext';
import type { TimetableUpload } from '@/hooks/useTimetableImport';
import type { Mosque, TimetableImportResult } from '@/lib/api/schema';

interface ImportFlowProps {
  mosque: Mosque;
}

export const ImportFlow = ({ mosque }: ImportFlowProps) => {
  const { createUuid } = useServices();
  const form = useForm({ defaultValues: DEFAULT_SETTINGS });
  const [pastedText, setPastedText] = useState<string | null>(null);
  const [upload, setUpload] = useState<TimetableUpload | null>(null);
  const [result, setResult] = useState<TimetableImportResult | null>(null);

  if (result) {
    return <ImportResult mosqueName={mosque.name} result={result} />;
  }
  return (
    <>
      {upload ? (
        <UploadSteps
          upload={upload}
          form={form}
          onChooseAnotherFile={() => setUpload(null)}
          onImported={setResult}
        />
      ) : (
        <>
          <StepHeader step="file" subtitle={mosque.name} onBack={navigateBack} />
          <FileStep
            pastedText={pastedText}
            onChangePastedText={setPastedText}
            onChoose={(file) => setUpload({ id: createUuid(), mosqueId: mosque.id, file })}
          />
        </>
      )}
      <UnsavedChangesGuard isDirty={upload !== null || Boolean(pastedText)} />
    </>
  );
};
