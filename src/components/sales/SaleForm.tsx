/** The sale form of one product, from its fields through the summary sheet to sending. */

import {
  formatSaleTitle,
  priceSale,
  type Product,
  type ValidSaleInput,
} from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount, useFormatters, useLocale, useWallet } from '../../hooks';
import { useSaleCheckout } from '../../hooks/useSaleCheckout';
import { useSaleForm } from '../../hooks/useSaleForm';
import { useSaleRestriction } from '../../hooks/useSaleRestriction';
import { readSaleAmount } from '../../utils/saleForm';
import { OfflineBanner } from '../app';
import {
  AppText,
  Button,
  Card,
  DetailRow,
  Screen,
  ScreenHeader,
  Stat,
} from '../common';
import { SuspensionNotice } from '../network';
import { HeaderBalance } from './HeaderBalance';
import { PriceRows } from './PriceRows';
import { SaleFields } from './SaleFields';
import { SaleSummarySheet } from './SaleSummarySheet';

type SaleFormProps = {
  product: Product;
  prefill?: Partial<ValidSaleInput>;
  /** Called once the order is sent and the sheet has closed. */
  onSent: (clientRequestId: string) => void;
};

export function SaleForm({ product, prefill, onSent }: SaleFormProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { network, business } = useAccount();
  const { form, clearDraft } = useSaleForm(product, prefill);
  const { checkout, startReview, cancelReview, submitOrder } =
    useSaleCheckout(product);

  // The debit reaches the cached wallet while the sheet is open, and must not be subtracted twice.
  const wallet = useWallet().data;
  const [walletBeforeSale, setWalletBeforeSale] = useState(wallet);
  const funds =
    checkout && checkout.phase !== 'reviewing' ? walletBeforeSale : wallet;

  const [amountText, quantity] = useWatch({
    control: form.control,
    name: ['amount', 'quantity'],
  });
  const amount = readSaleAmount(product, amountText, network);
  const price = amount.ok
    ? priceSale(product, amount.amountMinor, quantity)
    : undefined;
  const restriction = useSaleRestriction(
    product,
    funds,
    checkout?.order.charged_minor ?? price?.chargedMinor,
  );

  function handleConfirm() {
    setWalletBeforeSale(wallet);
    // Cleared before sending, so that a restart in mid-sale does not offer the same input again.
    void clearDraft();
    void submitOrder();
  }

  function handleSheetHidden() {
    if (checkout?.phase === 'sent') {
      onSent(checkout.order.client_request_id);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={formatSaleTitle(product, locale)}
          subtitle={product.name}
          onBack={navigation.goBack}
          right={<HeaderBalance />}
        />
      }
      summary={
        <>
          {amount.ok && quantity > 1 && (
            <DetailRow
              emphasized
              label={t('sale.customerPays')}
              value={formatMoney(amount.amountMinor * quantity)}
            />
          )}
          <PriceRows price={price} funds={funds} />
        </>
      }
      footer={
        <>
          <Button
            label={t('common.confirm')}
            disabledReason={restriction?.message}
            onPress={form.handleSubmit(startReview)}
          />
          {restriction?.code === 'insufficient_balance' &&
            business?.parent_business_id && (
              <Button
                variant="outline"
                label={t('requests.form.title')}
                onPress={() => navigation.navigate('BalanceRequestForm')}
              />
            )}
        </>
      }
    >
      <OfflineBanner variant="form" />
      <SuspensionNotice />
      <ProductDescription product={product} />
      <SaleFields form={form} product={product} />
      <SaleSummarySheet
        checkout={checkout}
        funds={funds}
        disabledReason={restriction?.message}
        onConfirm={handleConfirm}
        onClose={cancelReview}
        onHidden={handleSheetHidden}
      />
    </Screen>
  );
}

function ProductDescription({
  product: { face_value_minor, description },
}: {
  product: Product;
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (face_value_minor === null && !description) {
    return null;
  }
  return (
    <Card variant="panel" gap="xs">
      {face_value_minor !== null && (
        <Stat
          label={t('common.amount')}
          value={formatMoney(face_value_minor)}
          valueVariant="largeTitle"
        />
      )}
      {description ? <AppText variant="detail">{description}</AppText> : null}
    </Card>
  );
}
