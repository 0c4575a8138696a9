import {
  hasErrorCode,
  type Business,
  type CreateBusinessBody,
} from '@ramal/core';
import type { AppServices } from '../appServices';

async function findPendingBusiness(
  services: AppServices,
  { name, email, tax_id, parent_business_id }: CreateBusinessBody,
): Promise<Business | undefined> {
  const { items } = await services.businesses.listBusinesses({
    query: { q: tax_id, status: 'pending_activation', parent_business_id },
  });
  return items.find(item => item.email === email && item.name === name);
}

/** After a lost response, the retry is refused as `email_taken`. It then returns the business already created. */
export async function createBusinessOnce(
  services: AppServices,
  body: CreateBusinessBody,
): Promise<Business> {
  try {
    return await services.businesses.createBusiness({ body });
  } catch (error) {
    const isEmailTaken = hasErrorCode(error, 'email_taken');
    const business =
      isEmailTaken && (await findPendingBusiness(services, body));
    if (!business) {
      throw error;
    }
    return business;
  }
}
