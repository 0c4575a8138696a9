/** Takes a CSV or .xlsx file by picker or drop, and rejects one over the size limit unsent. */
import {
  Button,
  FileButton,
  Group,
  Stack,
  Text,
  ThemeIcon,
} from '@mantine/core';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MEBIBYTES } from '@ramal/core/admin';
import { FileSpreadsheet } from 'lucide-react';
import { useRef, useState, type DragEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useFormatters } from '../../hooks';
import classes from './uploads.module.css';

interface FileDropZoneProps {
  file: File | null;
  /** Called with null when the selected file is rejected. */
  onChange(file: File | null): void;
  maxRowCount: number;
  disabled?: boolean;
  error?: string;
}

export function FileDropZone({
  file,
  onChange,
  maxRowCount,
  disabled,
  error,
}: FileDropZoneProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const [rejection, setRejection] = useState<string>();
  const resetInputRef = useRef<() => void>(null);
  const errorMessage = rejection ?? error;

  function rejectFile(message: string) {
    setRejection(message);
    onChange(null);
  }

  async function selectFile(selectedFile: File | null) {
    if (!selectedFile || disabled) {
      return;
    }
    // The input reports nothing when the same path is chosen twice, as after correcting a file.
    resetInputRef.current?.();
    const { name, size } = selectedFile;
    if (size > MAX_UPLOAD_BYTES) {
      rejectFile(
        t('uploads.problems.file_too_large', { maxSize: MAX_UPLOAD_MEBIBYTES }),
      );
      return;
    }
    // A copy in memory, so that the confirmed bytes are the previewed ones.
    const content = await selectedFile.arrayBuffer().catch(() => null);
    if (!content) {
      rejectFile(t('uploads.unreadable', { name }));
      return;
    }
    setRejection(undefined);
    onChange(new File([content], name));
  }

  function dropFile(event: DragEvent) {
    event.preventDefault();
    void selectFile(event.dataTransfer.files.item(0));
  }

  return (
    <>
      <Group
        className={classes.dropZone}
        p="md"
        onDragOver={event => event.preventDefault()}
        onDrop={dropFile}
      >
        <ThemeIcon>
          <FileSpreadsheet size={22} />
        </ThemeIcon>
        <Stack gap={0} flex="1 1 14rem" miw={0}>
          <Text fw={600} truncate>
            {file?.name ?? t('uploads.dropPrompt')}
          </Text>
          <Text size="xs" c="dimmed">
            {t('uploads.limits', {
              maxSize: MAX_UPLOAD_MEBIBYTES,
              maxRows: formatCount(maxRowCount),
            })}
          </Text>
        </Stack>
        <FileButton
          accept=".csv,.tsv,.txt,.xlsx"
          resetRef={resetInputRef}
          onChange={selectFile}
        >
          {buttonProps => (
            <Button variant="outline" disabled={disabled} {...buttonProps}>
              {t(file ? 'uploads.chooseAnother' : 'uploads.choose')}
            </Button>
          )}
        </FileButton>
      </Group>
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
    </>
  );
}
