/** A tinted message. Warnings and errors are announced by screen readers. */
import { Alert } from '@mantine/core';
import { CircleAlert, Info } from 'lucide-react';
import type { ReactNode } from 'react';
import { useErrorMessage } from '../hooks';
import type { Tone } from '../theme/colors';

interface NoticeProps {
  tone?: Tone;
  children: ReactNode;
}

export function Notice({ tone = 'brand', children }: NoticeProps) {
  const isUrgent = tone === 'danger' || tone === 'warning';
  const Icon = isUrgent ? CircleAlert : Info;
  return (
    <Alert
      role={isUrgent ? 'alert' : 'status'}
      variant="light"
      color={tone}
      icon={<Icon size={20} />}
      p="sm"
    >
      {children}
    </Alert>
  );
}

/** Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="danger">{getErrorMessage(error)}</Notice> : null;
}
