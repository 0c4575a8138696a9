import { randomUUID } from 'node:crypto';
import {
  ApiError,
  getCurrencyUnitMinor,
  normalizePhone,
  type BalanceRequest,
  type Business,
  type CreateTransferBody,
  type Transfer,
} from '@ramal/core';
import {
  addBusiness,
  getRecord,
  getTimestamp,
  postMovement,
  type MemoryState,
  type MemoryUser,
} from './state';
import type { MemoryHandlers } from './types';

function listChildren(
  state: MemoryState,
  { business }: MemoryUser,
): Business[] {
  return state.businesses.filter(
    child => child.parent_business_id === business.id,
  );
}

function assertPin(user: MemoryUser, pin: string | undefined): void {
  if (pin !== user.pin) {
    throw new ApiError('wrong_pin', 'The transaction PIN is wrong');
  }
}

function postTransfer(
  state: MemoryState,
  user: MemoryUser,
  body: CreateTransferBody,
): Transfer {
  const { amount_minor, note } = body;
  const is_reclaim = body.to_business_id === user.business.id;
  const child = getRecord(
    listChildren(state, user),
    is_reclaim ? body.from_business_id : body.to_business_id,
  );
  const [sender, recipient] = is_reclaim
    ? [child, user.business]
    : [user.business, child];
  assertPin(user, body.pin);
  if (amount_minor < getCurrencyUnitMinor(state.network)) {
    throw new ApiError(
      'invalid_amount',
      'amount_minor is below one currency unit',
    );
  }
  if (amount_minor > sender.balance_minor) {
    throw new ApiError(
      'insufficient_balance',
      "amount_minor exceeds the sender's balance",
    );
  }
  const movement = {
    type: 'transfer',
    txn_id: randomUUID(),
    note,
    is_reclaim,
  } as const;
  postMovement(state, sender, {
    ...movement,
    kind: 'transfer_out',
    amount_minor: -amount_minor,
    counterparty_name: recipient.name,
  });
  postMovement(state, recipient, {
    ...movement,
    kind: 'transfer_in',
    amount_minor,
    counterparty_name: sender.name,
  });
  return {
    ...body,
    id: movement.txn_id,
    is_reclaim,
    from_balance_after_minor: sender.balance_minor,
    to_balance_after_minor: recipient.balance_minor,
    created_by: user.account.id,
    created_at: getTimestamp(),
  };
}

export const networkHandlers: MemoryHandlers<'businesses'> &
  MemoryHandlers<'transfers'> &
  MemoryHandlers<'balanceRequests'> = {
  listBusinesses({ state, user, query }) {
    const items = listChildren(state, user).filter(
      child => !query.status || child.status === query.status,
    );
    const balance_minor = items.reduce(
      (sum, child) => sum + child.balance_minor,
      0,
    );
    return {
      items,
      next_cursor: null,
      totals: { business_count: items.length, balance_minor },
    };
  },

  createBusiness({ state, user, body: { pin, ...fields } }) {
    const phone = normalizePhone(fields.phone, state.network.calling_code);
    if (!phone) {
      throw new ApiError('invalid_request', 'phone is not a national number', {
        field: 'phone',
      });
    }
    if (state.businesses.some(({ email }) => email === fields.email)) {
      throw new ApiError('email_taken', 'email is in use');
    }
    if (fields.credit_limit_minor > 0) {
      assertPin(user, pin);
    }
    return addBusiness(state, {
      ...fields,
      phone,
      status: 'pending_activation',
      parent_business_id: user.business.id,
      parent_name: user.business.name,
    });
  },

  createTransfer({ state, user, body }) {
    const transfer =
      state.transfersByRequestId.get(body.client_request_id) ??
      postTransfer(state, user, body);
    state.transfersByRequestId.set(body.client_request_id, transfer);
    return transfer;
  },

  resolveTransfer: ({ state, body }) => ({
    transfer: state.transfersByRequestId.get(body.client_request_id) ?? null,
  }),

  listBalanceRequests({ state, user, query }) {
    const direction =
      query.direction ??
      (user.account.role === 'seller' ? 'outgoing' : 'incoming');
    const requests = state.balanceRequests.filter(
      request =>
        (direction === 'outgoing'
          ? request.business_id
          : request.distributor_id) === user.business.id,
    );
    const openRequests = requests.filter(request => request.status === 'open');
    return {
      items: requests.filter(
        request =>
          !query.status ||
          openRequests.includes(request) === (query.status === 'open'),
      ),
      next_cursor: null,
      open_totals: {
        request_count: openRequests.length,
        amount_minor: openRequests.reduce(
          (sum, request) => sum + request.amount_minor,
          0,
        ),
      },
    };
  },

  createBalanceRequest({ state, user: { business }, body }) {
    if (!business.parent_business_id) {
      throw new ApiError('no_distributor', 'The business has no parent');
    }
    if (
      state.balanceRequests.some(
        ({ business_id, status }) =>
          business_id === business.id && status === 'open',
      )
    ) {
      throw new ApiError(
        'request_already_open',
        'The business has an open request',
      );
    }
    const distributor = getRecord(
      state.businesses,
      business.parent_business_id,
    );
    const request: BalanceRequest = {
      ...body,
      id: randomUUID(),
      business_id: business.id,
      business_name: business.name,
      business_balance_minor: business.balance_minor,
      distributor_id: distributor.id,
      distributor_name: distributor.name,
      status: 'open',
      rejection_reason: null,
      transfer_id: null,
      decided_by: null,
      decided_at: null,
      created_at: getTimestamp(),
    };
    state.balanceRequests.unshift(request);
    return request;
  },
};
