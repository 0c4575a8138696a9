/** Fetches a file from the API and saves it through the browser. */
import { Button, type ButtonProps } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { useErrorMessage } from '../hooks';
import { showToast } from './showToast';

interface DownloadButtonProps extends ButtonProps {
  fileName: string;
  fetchFile(): Promise<Blob>;
}

function saveFile(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function DownloadButton({
  fileName,
  fetchFile,
  ...buttonProps
}: DownloadButtonProps) {
  const getErrorMessage = useErrorMessage();
  const download = useMutation({
    mutationFn: async () => saveFile(await fetchFile(), fileName),
    onError: error => showToast(getErrorMessage(error), 'danger'),
  });
  return (
    <Button
      variant="outline"
      leftSection={<Download size={18} />}
      {...buttonProps}
      loading={download.isPending}
      onClick={() => download.mutate()}
    />
  );
}
