/** One masked card for each PIN of a succeeded sale. Codes not on the phone load on the first tap. */

import { NoResponseError, type PinCode, type Sale } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useFormatters } from '../../hooks';
import { usePinCodes } from '../../hooks/usePinCodes';
import { Column, Notice } from '../common';
import { PinCodeCard } from './PinCodeCard';

type PinCodeCardsProps = { sale: Sale };

export function PinCodeCards({ sale }: PinCodeCardsProps) {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatters();
  const describeError = useErrorMessage();
  const { pins, loadPins, error } = usePinCodes(sale.id);
  const pinCount = pins?.length ?? sale.delivered_quantity ?? 0;

  function formatCustomerText({
    code,
    serial,
    expires_on,
    instructions,
  }: PinCode): string {
    return [
      `${sale.operator_name} ${formatMoney(sale.amount_minor)}`,
      sale.product_name,
      t('pinCodes.code', { code }),
      serial && t('pinCodes.serial', { serial }),
      expires_on && t('pinCodes.expiry', { day: formatDay(expires_on) }),
      instructions,
      t('pinCodes.reference', { reference: sale.reference }),
    ]
      .filter(Boolean)
      .join('\n');
  }

  return (
    <Column gap="md">
      {error !== undefined && (
        <Notice
          tone="warning"
          message={
            error instanceof NoResponseError
              ? t('pinCodes.offline')
              : describeError(error)
          }
        />
      )}
      {pins?.length === 0 && (
        <Notice
          tone="warning"
          message={t('pinCodes.missing', { reference: sale.reference })}
        />
      )}
      {Array.from({ length: pinCount }, (_, index) => (
        <PinCodeCard
          key={index}
          position={index + 1}
          pinCount={pinCount}
          pin={pins?.[index]}
          loadPin={async () => (await loadPins())?.[index]}
          formatCustomerText={formatCustomerText}
        />
      ))}
    </Column>
  );
}
