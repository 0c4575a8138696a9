/** Confirms taking a product out of the app. */
import type { AdminProduct } from '@ramal/core/admin';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import { FormDialog, showToast } from '../../components';

interface RetireProductDialogProps {
  product: AdminProduct;
  onClose(): void;
}

export function RetireProductDialog({
  product,
  onClose,
}: RetireProductDialogProps) {
  const { t } = useTranslation();
  const name = `${product.operator_name} ${product.name}`;
  const retirement = useMutation({
    mutationFn: () =>
      services.products.updateProduct({
        params: { id: product.id },
        body: { retired: true },
      }),
    onSuccess() {
      showToast(t('catalog.retired', { name }));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t('catalog.retireTitle', { name })}
      description={t('catalog.retireDescription')}
      submitLabel={t('catalog.retire')}
      destructive
      isPending={retirement.isPending}
      error={retirement.error}
      onSubmit={retirement.mutate}
      onClose={onClose}
    />
  );
}
