import { Modal } from '@mantine/core';
import { spacing } from '@shelfroute/core/theme';
import type { ImportKind } from '@shelfroute/importers/kinds/formats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsavedChangesGuard } from '../components/UnsavedChangesGuard';
import { FileDropzone } from './FileDropzone';
import { FileReview } from './FileReview';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { useImportRun } from './useImportRun';

const NARROW_WIDTH = 680;
const WIDE_WIDTH = 1180;

export function ImportDialog({ kind, onClose }: { kind: ImportKind; onClose: () => void }) {
  const { t } = useTranslation('imports');
  const [file, setFile] = useState<File | null>(null);
  const { run, startImport, resumeImport, stopImport } = useImportRun();
  const isRunning = run?.status === 'running';

  function renderStep() {
    if (!file) return <FileDropzone kind={kind} onSelect={setFile} />;
    if (!run)
      return (
        <FileReview kind={kind} file={file} onBack={() => setFile(null)} onStart={startImport} />
      );
    if (isRunning) return <ImportProgress run={run} onStop={stopImport} />;
    return <ImportResult run={run} onResume={resumeImport} onClose={onClose} />;
  }

  return (
    <Modal
      opened
      title={t(`title.${kind}`)}
      size={file && !run ? WIDE_WIDTH : NARROW_WIDTH}
      xOffset={spacing.xl}
      onClose={onClose}
      closeOnClickOutside={!file}
      closeOnEscape={!isRunning}
      withCloseButton={!isRunning}
    >
      {isRunning && <UnsavedChangesGuard />}
      {renderStep()}
    </Modal>
  );
}
