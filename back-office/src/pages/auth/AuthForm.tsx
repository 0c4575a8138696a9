/** A signed-out form: its heading, fields, failure or lockout, and main button. */
import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { hasErrorCode } from '@ramal/core';
import type { FormEventHandler, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '../../components';
import { useLockout } from '../../hooks';

interface AuthFormProps {
  title: string;
  hint: string;
  submitLabel: string;
  mutation: { error: unknown; isPending: boolean };
  onSubmit: FormEventHandler;
  links: ReactNode;
  children: ReactNode;
}

export function AuthForm({
  title,
  hint,
  submitLabel,
  mutation: { error, isPending },
  onSubmit,
  links,
  children,
}: AuthFormProps) {
  const { t } = useTranslation();
  const { isLockoutError, isLocked, remainingTime } = useLockout(error);
  useDocumentTitle(`${title} · Ramal`);

  return (
    <form noValidate onSubmit={onSubmit}>
      <Stack>
        <Stack gap={4} mb="xs">
          <Title>{title}</Title>
          <Text size="sm" c="dimmed">
            {hint}
          </Text>
        </Stack>
        {children}
        {isLocked && (
          <Notice tone="warning">
            {t('auth.locked', { time: remainingTime })}
          </Notice>
        )}
        {hasErrorCode(error, 'forbidden') ? (
          <Notice tone="warning">{t('auth.adminsOnly')}</Notice>
        ) : (
          <ErrorNotice error={isLockoutError ? null : error} />
        )}
        <Button type="submit" loading={isPending} disabled={isLocked}>
          {submitLabel}
        </Button>
        <Group justify="space-between">{links}</Group>
      </Stack>
    </form>
  );
}
