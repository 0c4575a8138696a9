/** Invites and activates the sample network's users through the API. */
import { randomUUID } from 'node:crypto';
import { normalizeSearchText } from '@ramal/core';
import { inviteUser } from '../../server/src/network/invitations';
import type { ApiClient } from '../apiClient';
import { getTestLogin } from '../testLogins';
import {
  SAMPLE_ADMIN_NAME,
  SAMPLE_DISTRIBUTORS,
  type SampleBusiness,
} from './sampleBusinesses';
import type { SeedServer } from './seedServer';

const CREDIT_ALLOWANCE_MINOR = 2_000_000;

interface Login {
  email: string;
  password: string;
  pin: string;
}

export interface SeededBusiness {
  id: string;
  sample: SampleBusiness;
  api: ApiClient;
  pin: string;
  parent: SeededBusiness | null;
}

function createLogin({ random }: SeedServer, sample: SampleBusiness): Login {
  if (sample.loginRole) {
    return getTestLogin(sample.loginRole);
  }
  const localPart = normalizeSearchText(sample.contactName).replace(' ', '.');
  return {
    email: `${localPart}@example.com`,
    password: randomUUID(),
    pin: random.nextDigits(4),
  };
}

function buildBusinessFields(
  { random }: SeedServer,
  sample: SampleBusiness,
  { email }: Login,
) {
  return {
    name: sample.name,
    tax_id: `90${random.nextDigits(7)}`,
    contact_name: sample.contactName,
    phone: `315555${random.nextDigits(4)}`,
    city: sample.city,
    email,
  };
}

async function activateLogin(
  server: SeedServer,
  login: Login,
): Promise<ApiClient> {
  const code = await server.readInvitationCode(login.email);
  const { token } = await server.createClient().activation.activateAccount({
    body: { ...login, code, accept_privacy: true },
  });
  return server.createClient(token);
}

async function createAdmin(server: SeedServer): Promise<ApiClient> {
  const login = getTestLogin('admin');
  await server.context.db.transaction().execute(db =>
    inviteUser(server.context, db, {
      role: 'admin',
      business_id: null,
      display_name: SAMPLE_ADMIN_NAME,
      phone: '',
      email: login.email,
      locale: null,
    }),
  );
  return activateLogin(server, login);
}

/** Returns the activated businesses, each distributor before its shops. */
export async function seedAccounts(
  server: SeedServer,
): Promise<SeededBusiness[]> {
  const admin = await createAdmin(server);
  const businesses: SeededBusiness[] = [];

  async function addBusiness(
    sample: SampleBusiness,
    parent: SeededBusiness | null,
  ) {
    const login = createLogin(server, sample);
    const fields = buildBusinessFields(server, sample, login);
    const { id } = parent
      ? await parent.api.businesses.createBusiness({
          body: {
            ...fields,
            credit_limit_minor: sample.creditLimitMinor,
            pin: parent.pin,
          },
        })
      : await admin.funding.createDistributor({
          body: { ...fields, credit_allowance_minor: CREDIT_ALLOWANCE_MINOR },
        });
    if (sample.finalState === 'invited') {
      return null;
    }
    const api = await activateLogin(server, login);
    const business = { id, sample, api, pin: login.pin, parent };
    businesses.push(business);
    return business;
  }

  for (const sample of SAMPLE_DISTRIBUTORS) {
    const distributor = await addBusiness(sample, null);
    for (const shop of sample.shops) {
      await addBusiness(shop, distributor);
    }
  }
  return businesses;
}
