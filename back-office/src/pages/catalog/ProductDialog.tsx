/** Adds a product, or edits the one given. */
import { zodResolver } from '@hookform/resolvers/zod';
import { SimpleGrid } from '@mantine/core';
import { hasErrorCode } from '@ramal/core';
import {
  getChangedValues,
  PRODUCT_DEFAULTS,
  toProductFields,
  type AdminProduct,
  type ProductFields,
} from '@ramal/core/admin';
import { useMutation } from '@tanstack/react-query';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import { FormDialog, showToast } from '../../components';
import { useErrorMessage, useFormatters } from '../../hooks';
import { ProductAvailabilityField } from './ProductAvailabilityField';
import { ProductDeliveryFields } from './ProductDeliveryFields';
import { toFormValues } from './productFormValues';
import { ProductIdentityFields } from './ProductIdentityFields';
import { ProductPriceFields } from './ProductPriceFields';
import { SaleExample } from './SaleExample';
import { useProductSchema } from './useProductSchema';

interface ProductDialogProps {
  product?: AdminProduct;
  onClose(): void;
}

const NEW_PRODUCT: ProductFields = {
  ...PRODUCT_DEFAULTS,
  provider_code: '',
  category_id: 'airtime',
  operator_name: '',
  name: '',
  input_type: 'phone',
};

export function ProductDialog({ product, onClose }: ProductDialogProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const initialFields = product ? toProductFields(product) : NEW_PRODUCT;
  const form = useForm({
    resolver: zodResolver(useProductSchema()),
    defaultValues: toFormValues(initialFields, useFormatters()),
  });

  /** An edit sends only what changed, so that it keeps another admin's changes to other fields. */
  function saveProduct(fields: ProductFields) {
    return product
      ? services.products.updateProduct({
          params: { id: product.id },
          body: getChangedValues(fields, initialFields),
        })
      : services.products.createProduct({ body: fields });
  }

  const save = useMutation({
    mutationFn: saveProduct,
    onSuccess() {
      showToast(t(product ? 'catalog.saved' : 'catalog.added'));
      onClose();
    },
    onError(error) {
      if (hasErrorCode(error, 'provider_code_taken')) {
        form.setError(
          'provider_code',
          { message: getErrorMessage(error) },
          { shouldFocus: true },
        );
      }
    },
  });

  return (
    <FormDialog
      title={t(product ? 'catalog.editProduct' : 'catalog.newProduct')}
      size="54rem"
      submitLabel={t(product ? 'common.save' : 'catalog.add')}
      isDirty={form.formState.isDirty}
      isPending={save.isPending}
      error={
        hasErrorCode(save.error, 'provider_code_taken') ? null : save.error
      }
      onSubmit={form.handleSubmit(fields => save.mutate(fields))}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <ProductIdentityFields isNew={!product} />
        <ProductDeliveryFields />
        <ProductPriceFields />
        <SimpleGrid cols={{ base: 1, xs: 3 }}>
          <ProductAvailabilityField />
          <SaleExample />
        </SimpleGrid>
      </FormProvider>
    </FormDialog>
  );
}
