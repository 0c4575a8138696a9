/** A product row's switch and menu, or its Restore button once it is retired. */
import { ActionIcon, Button, Group, Menu, Switch } from '@mantine/core';
import type { AdminProduct, ProductFields } from '@ramal/core/admin';
import { useMutation } from '@tanstack/react-query';
import { Archive, Ellipsis, Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import { showToast } from '../../components';
import { useErrorMessage } from '../../hooks';

interface ProductActionsProps {
  product: AdminProduct;
  onEdit(): void;
  onRetire(): void;
}

interface ProductUpdate {
  body: Partial<ProductFields>;
  successMessage: string;
}

export function ProductActions({
  product,
  onEdit,
  onRetire,
}: ProductActionsProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const name = `${product.operator_name} ${product.name}`;
  const update = useMutation({
    mutationFn: ({ body }: ProductUpdate) =>
      services.products.updateProduct({ params: { id: product.id }, body }),
    onSuccess: (_product, { successMessage }) => showToast(successMessage),
    onError: error => showToast(getErrorMessage(error), 'danger'),
  });

  /** Switching on removes the override, so that the product follows the provider again. */
  function switchProduct(isOn: boolean) {
    update.mutate({
      body: { available: isOn ? null : false },
      successMessage: t(isOn ? 'catalog.switchedOn' : 'catalog.switchedOff', {
        name,
      }),
    });
  }

  function restoreProduct() {
    update.mutate({
      body: { retired: false },
      successMessage: t('catalog.restored', { name }),
    });
  }

  if (product.retired_at) {
    return (
      <Button
        variant="subtle"
        size="xs"
        loading={update.isPending}
        onClick={restoreProduct}
      >
        {t('catalog.restore')}
      </Button>
    );
  }
  return (
    <Group gap="xs" justify="flex-end" wrap="nowrap">
      <Switch
        aria-label={t('catalog.switchLabel', { name })}
        withThumbIndicator={false}
        checked={product.availability_override !== false}
        onChange={event => switchProduct(event.target.checked)}
      />
      <Menu>
        <Menu.Target>
          <ActionIcon
            variant="subtle"
            size={36}
            aria-label={t('catalog.actionsLabel', { name })}
          >
            <Ellipsis size={20} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item leftSection={<Pencil size={18} />} onClick={onEdit}>
            {t('common.edit')}
          </Menu.Item>
          <Menu.Item
            leftSection={<Archive size={18} />}
            color="danger"
            onClick={onRetire}
          >
            {t('catalog.retire')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
    </Group>
  );
}
