import { ApiError, type BalanceRequest } from '@ramal/core';
import { v7 as createUuid } from 'uuid';
import type { BusinessUser } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { notifyBusiness } from '../ledger/events';
import { assertActive } from '../network/businessAssertions';
import {
  getBusinessState,
  runParentChildTransaction,
} from '../network/businessState';
import { assertMinimumTransfer } from '../transfers/transferAmount';
import { findOpenRequest } from './decideRequest';
import { appendRequestEvents } from './requestEvents';
import { getBalanceRequest } from './requestQueries';

export async function createBalanceRequest(
  context: ServerContext,
  user: BusinessUser,
  { amount_minor, note }: Pick<BalanceRequest, 'amount_minor' | 'note'>,
): Promise<BalanceRequest> {
  assertMinimumTransfer(context.network, amount_minor);
  const requester = await getBusinessState(context.db, user.business_id);
  const distributorId = requester.parent_business_id;
  if (!distributorId) {
    throw new ApiError(
      'no_distributor',
      `Business ${requester.id} has no parent`,
    );
  }

  return runParentChildTransaction(
    context,
    requester,
    async (transaction, business) => {
      const { db, now } = transaction;
      assertActive(business);
      if (await findOpenRequest(db, business.id)) {
        throw new ApiError(
          'request_already_open',
          `Business ${business.id} already has an open request`,
        );
      }

      const request = {
        id: createUuid(),
        business_id: business.id,
        distributor_id: distributorId,
      };
      await db
        .insertInto('balance_requests')
        .values({
          ...request,
          amount_minor,
          note,
          status: 'open',
          created_at: now,
        })
        .execute();
      await appendRequestEvents(transaction, request);
      await notifyBusiness(
        transaction,
        distributorId,
        {
          type: 'request_received',
          payload: {
            request_id: request.id,
            amount_minor,
            business_name: business.name,
          },
        },
        business.id,
      );
      return getBalanceRequest(db, request.id);
    },
  );
}
