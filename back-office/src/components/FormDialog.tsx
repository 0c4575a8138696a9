/** A dialog with one main action. It is open while mounted, and asks before discarding typed text. */
import {
  Button,
  Group,
  Modal,
  Stack,
  Text,
  type ModalProps,
} from '@mantine/core';
import { useEffect, useState, type FormEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './components.module.css';
import { ErrorNotice } from './Notice';

interface FormDialogProps {
  title: string;
  description?: string;
  size?: ModalProps['size'];
  submitLabel: string;
  destructive?: boolean;
  submitDisabled?: boolean;
  isPending?: boolean;
  isDirty?: boolean;
  /** A failed request, shown above the buttons. */
  error?: unknown;
  onSubmit(): void;
  /** Replaces Cancel with Back. */
  onBack?(): void;
  onClose(): void;
  children?: ReactNode;
}

/** Mantine returns the focus only when `opened` changes, not when a modal unmounts. */
function useFocusReturnOnUnmount(): void {
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) {
        opener.focus();
      }
    },
    [opener],
  );
}

export function FormDialog({
  title,
  description,
  size = '30rem',
  submitLabel,
  destructive,
  submitDisabled,
  isPending,
  isDirty,
  error,
  onSubmit,
  onBack,
  onClose,
  children,
}: FormDialogProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useFocusReturnOnUnmount();

  function requestClose() {
    if (isPending) {
      return;
    }
    if (isDirty) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  function submitForm(event: FormEvent) {
    event.preventDefault();
    setIsConfirmingDiscard(false);
    if (!isPending && !submitDisabled) {
      onSubmit();
    }
  }

  return (
    <Modal
      opened
      title={title}
      size={size}
      onClose={requestClose}
      closeButtonProps={{ 'aria-label': t('common.close'), size: 'lg' }}
    >
      <form noValidate onSubmit={submitForm}>
        <Stack>
          {description && (
            <Text size="sm" c="dimmed">
              {description}
            </Text>
          )}
          {children}
          <Stack className={classes.dialogFooter}>
            <ErrorNotice error={error} />
            {isConfirmingDiscard ? (
              <Group key="discard" justify="flex-end" gap="sm">
                <Text role="alert" size="sm" fw={600} flex={1}>
                  {t('common.discardQuestion')}
                </Text>
                <Button
                  variant="outline"
                  autoFocus
                  onClick={() => setIsConfirmingDiscard(false)}
                >
                  {t('common.keepEditing')}
                </Button>
                <Button color="danger" onClick={onClose}>
                  {t('common.discard')}
                </Button>
              </Group>
            ) : (
              <Group key="submit" justify="flex-end" gap="sm">
                <Button
                  variant="outline"
                  disabled={isPending}
                  onClick={onBack ?? requestClose}
                >
                  {t(onBack ? 'common.back' : 'common.cancel')}
                </Button>
                <Button
                  type="submit"
                  color={destructive ? 'danger' : 'brand'}
                  loading={isPending}
                  disabled={submitDisabled}
                >
                  {submitLabel}
                </Button>
              </Group>
            )}
          </Stack>
        </Stack>
      </form>
    </Modal>
  );
}
