/** Requests and records for tests of the distribution network. */
import { randomUUID } from 'node:crypto';
import type { CreateTransferBody } from '@ramal/core';
import type { CreateDistributorBody } from '@ramal/core/admin';
import type { ApiClient } from '../../dev/apiClient';
import { getTestLogin } from '../../dev/testLogins';
import { createWrongDigits, deliverMail } from './mail';
import type { TestServer } from './testServer';

type BusinessOptions = Parameters<TestServer['createShop']>[0];
type Party = { businessId: string };
type Caller = { api: ApiClient };

const { password, pin } = getTestLogin('seller');

export const WRONG_PIN = createWrongDigits(pin);

/** A top-level distributor, by default holding 100,000, and one shop under it. */
export async function createDistributorWithShop(
  server: TestServer,
  options: { distributor?: BusinessOptions; shop?: BusinessOptions } = {},
) {
  const distributor = await server.createDistributor({
    balance_minor: 100_000,
    ...options.distributor,
  });
  const shop = await server.createShop({
    parent_business_id: distributor.businessId,
    ...options.shop,
  });
  return { distributor, shop };
}

/** A request for a new business with an unused e-mail. */
export function buildBusinessRequest(
  fields: Partial<CreateDistributorBody & { parent_business_id: string }> = {},
) {
  return {
    body: {
      name: 'Papelería El Sol',
      tax_id: '901234567-1',
      contact_name: 'Rosa Peña',
      phone: '3001234567',
      city: 'Palmira',
      email: `invitee-${randomUUID().slice(0, 8)}@example.com`,
      ...fields,
    },
  };
}

/** A request with a new id and the PIN of every fixture user. */
export function buildTransferRequest(
  sender: Party,
  receiver: Party,
  amountMinor: number,
  fields: Partial<CreateTransferBody> = {},
) {
  return {
    body: {
      client_request_id: randomUUID(),
      from_business_id: sender.businessId,
      to_business_id: receiver.businessId,
      amount_minor: amountMinor,
      pin,
      ...fields,
    },
  };
}

/** A negative `amountMinor` is a reclaim. */
export function transferToShop(
  distributor: Caller & Party,
  shop: Party,
  amountMinor: number,
  note = '',
) {
  const [sender, receiver] =
    amountMinor > 0 ? [distributor, shop] : [shop, distributor];
  return distributor.api.transfers.createTransfer(
    buildTransferRequest(sender, receiver, Math.abs(amountMinor), { note }),
  );
}

export function buildApprovalRequest({ id }: { id: string }) {
  return { params: { id }, body: { client_request_id: randomUUID(), pin } };
}

export function buildActivationRequest(email: string, code: string) {
  return {
    body: { email, code, password, pin, accept_privacy: true as const },
  };
}

export function requestBalance(
  { api }: Caller,
  amountMinor = 20_000,
  note = '',
) {
  return api.balanceRequests.createBalanceRequest({
    body: { amount_minor: amountMinor, note },
  });
}

export function patchBusiness(
  { api }: Caller,
  { businessId }: Party,
  body: Parameters<ApiClient['businesses']['updateBusiness']>[0]['body'],
) {
  return api.businesses.updateBusiness({ params: { id: businessId }, body });
}

export function deleteBusiness({ api }: Caller, { businessId }: Party) {
  return api.businesses.removeBusiness({ params: { id: businessId } });
}

/** Sends the queued mail and returns the next invitation to `email`, with its code. */
export async function receiveInvitation(server: TestServer, email: string) {
  await deliverMail(server);
  const mail = await server.smtp.waitForMail({ to: email });
  return { mail, code: mail.text.match(/^\d{8}$/m)?.[0] ?? '' };
}

/** The user's notifications, without their ids and times. */
export function listNotificationContents(server: TestServer, userId: string) {
  return server.db
    .selectFrom('notifications')
    .select(['type', 'payload'])
    .where('user_id', '=', userId)
    .execute();
}
