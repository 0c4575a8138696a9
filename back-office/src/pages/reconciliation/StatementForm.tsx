/** A statement file and the period that it covers. */
import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { daySchema } from '@ramal/core';
import {
  MAX_STATEMENT_DAYS,
  MAX_STATEMENT_ROWS,
  statementPeriodSchema,
  type StatementPeriod,
} from '@ramal/core/admin';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount } from '../../hooks';
import { FileDropZone } from '../uploads/FileDropZone';

export interface StatementUpload {
  file: File;
  period: StatementPeriod;
}

interface StatementFormProps {
  isPending: boolean;
  onSubmit(upload: StatementUpload): void;
  /** Called on every edit, which outdates a comparison on display. */
  onChange(): void;
}

function useUploadSchema() {
  const { t } = useTranslation();
  const dayField = z
    .string()
    .refine(day => daySchema.safeParse(day).success, t('common.required'));
  return z
    .object({
      file: z
        .custom<File | null>()
        .pipe(z.instanceof(File, { error: t('uploads.fileRequired') })),
      from_day: dayField,
      to_day: dayField,
      cutoff_time: z.string().transform(time => time || undefined),
    })
    .transform(({ file, ...period }) => ({ file, period }))
    .refine(({ period }) => statementPeriodSchema.safeParse(period).success, {
      path: ['to_day'],
      error: t('reconciliation.upload.invalidPeriod', {
        maxDays: MAX_STATEMENT_DAYS,
      }),
      when: ({ issues }) => issues.length === 0,
    });
}

export function StatementForm({
  isPending,
  onSubmit,
  onChange,
}: StatementFormProps) {
  const { t } = useTranslation();
  const { network } = useAccount();
  const form = useForm({
    resolver: zodResolver(useUploadSchema()),
    defaultValues: { file: null, from_day: '', to_day: '', cutoff_time: '' },
  });
  const { errors } = form.formState;
  const dayProps = { type: 'date', max: '2999-12-31', w: '11rem' };

  return (
    <form noValidate onSubmit={form.handleSubmit(onSubmit)}>
      <Stack gap="sm">
        <Controller
          control={form.control}
          name="file"
          rules={{ onChange }}
          render={({ field, fieldState }) => (
            <FileDropZone
              file={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
              maxRowCount={MAX_STATEMENT_ROWS}
            />
          )}
        />
        <Group gap="sm" align="flex-start">
          <TextInput
            label={t('reconciliation.upload.fromDay')}
            error={errors.from_day?.message}
            {...dayProps}
            {...form.register('from_day', { onChange, deps: 'to_day' })}
          />
          <TextInput
            label={t('reconciliation.upload.toDay')}
            error={errors.to_day?.message}
            {...dayProps}
            {...form.register('to_day', { onChange })}
          />
          <TextInput
            label={t('reconciliation.upload.cutoffTime')}
            type="time"
            w="12rem"
            {...form.register('cutoff_time', { onChange })}
          />
        </Group>
        <Group justify="space-between">
          <Text size="xs" c="dimmed" flex="1 1 20rem" maw="44rem">
            {t('reconciliation.upload.periodHint', {
              timeZone: network.time_zone,
            })}
          </Text>
          <Button type="submit" variant="outline" loading={isPending}>
            {t('reconciliation.upload.compare')}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
