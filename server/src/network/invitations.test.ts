import { describe, expect, it } from 'vitest';
import { dumpDatabase } from '../../../test/support/dumpDatabase';
import { createWrongDigits } from '../../../test/support/mail';
import {
  buildActivationRequest,
  buildBusinessRequest,
  collectOutcomes,
  createBranch,
  patchBusiness,
  receiveInvitation,
} from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { DAY_MS, MINUTE_MS } from '../clock';
import { runWalletTransaction } from '../ledger/walletTransaction';
import { sendDueMail } from '../mail/outbox';
import { getBusinessState } from './businessState';
import { replaceOwner } from './businessUsers';
import { inviteUser } from './invitations';

const server = setUpTestServer();

async function inviteShop(fields = {}) {
  const distributor = await server.createDistributor();
  const business = await distributor.api.businesses.createBusiness(
    buildBusinessRequest(fields),
  );
  const invitation = await receiveInvitation(server, business.email);
  return {
    distributor,
    business,
    shop: { businessId: business.id },
    email: business.email,
    ...invitation,
  };
}

function activateAccount(email, code) {
  return server.api.activation.activateAccount(
    buildActivationRequest(email, code),
  );
}

async function activateAndGetAccount(email, code) {
  const { token } = await activateAccount(email, code);
  return server.createClient(token).account.getAccount();
}

describe('creating a business', () => {
  it('makes a pending child of the caller with an empty wallet', async () => {
    const { distributor, business } = await inviteShop();

    expect(business).toMatchObject({
      parent_business_id: distributor.businessId,
      status: 'pending_activation',
      is_distributor: false,
      balance_minor: 0,
    });
  });

  it('normalizes the typed tax ID, phone and e-mail', async () => {
    const { business } = await inviteShop({
      tax_id: 'NIT 901.234.567 – 1',
      phone: '+57 (300) 123-4567',
      email: '  Rosa.Pena@Example.COM ',
    });

    expect(business).toMatchObject({
      tax_id: '901234567-1',
      phone: '3001234567',
      email: 'rosa.pena@example.com',
    });
  });

  it.each([
    ['name', '  '],
    ['tax_id', 'none'],
    ['phone', '30012345678'],
    ['email', 'rosa'],
    ['credit_limit_minor', -1],
  ])('refuses %s %j and names the field', async (field, value) => {
    await expect(inviteShop({ [field]: value })).rejects.toMatchObject({
      code: 'invalid_request',
      details: { field },
    });
  });

  it('refuses an e-mail in use and creates nothing', async () => {
    const { api, email } = await server.createDistributor();

    await expect(
      api.businesses.createBusiness(
        buildBusinessRequest({ email: email.toUpperCase() }),
      ),
    ).rejects.toMatchObject({ code: 'email_taken' });
    expect((await api.businesses.listBusinesses({ query: {} })).items).toEqual(
      [],
    );
  });

  it('lets an admin choose the parent', async () => {
    const admin = await server.createAdmin();
    const { businessId } = await server.createDistributor();

    const business = await admin.api.businesses.createBusiness(
      buildBusinessRequest({ parent_business_id: businessId }),
    );

    expect(business.parent_business_id).toBe(businessId);
  });

  it('refuses a parent that is not a distributor', async () => {
    const admin = await server.createAdmin();
    const { businessId } = await server.createShop();

    await expect(
      admin.api.businesses.createBusiness(
        buildBusinessRequest({ parent_business_id: businessId }),
      ),
    ).rejects.toMatchObject({ code: 'not_distributor' });
  });
});

describe('the invitation mail', () => {
  it.each([
    ['en', 'Your invitation to Ramal'],
    ['es', 'Tu invitación a Ramal'],
    [undefined, 'Tu invitación a Ramal'],
  ])('for locale %s has the subject %j', async (locale, subject) => {
    const { mail } = await inviteShop({ locale });

    expect(mail.subject).toBe(subject);
  });

  it('carries the code and the escaped business name in HTML', async () => {
    const { mail, code } = await inviteShop({ name: '<b>Sol</b> & Luna' });

    expect(mail.html).toContain(`>${code}<`);
    expect(mail.html).toContain('&lt;b&gt;Sol&lt;/b&gt; &amp; Luna');
  });

  it('arrives after an SMTP outage, and its code is unreadable while queued', async () => {
    const { api } = await server.createDistributor();
    server.smtp.setOutage(true);
    const { email } = await api.businesses.createBusiness(
      buildBusinessRequest(),
    );
    await sendDueMail(server.context);
    const dump = await dumpDatabase(server.db);

    server.smtp.setOutage(false);
    server.clock.advance(MINUTE_MS);
    const { code } = await receiveInvitation(server, email);

    expect(code).toHaveLength(8);
    expect(dump).not.toContain(code);
  });
});

describe('activation', () => {
  it('activates the business and signs its seller in', async () => {
    const { email, code } = await inviteShop();

    expect(await activateAndGetAccount(email, code)).toMatchObject({
      role: 'seller',
      display_name: 'Rosa Peña',
      business: { status: 'active' },
    });
  });

  it('sets the password', async () => {
    const { email, code } = await inviteShop();
    await activateAccount(email, code);
    const { password } = buildActivationRequest(email, code).body;

    await expect(
      server.api.auth.signIn({ body: { email, password } }),
    ).resolves.toHaveProperty('token');
  });

  it('records when the privacy notice was accepted', async () => {
    const { email, code } = await inviteShop();
    await activateAccount(email, code);

    const user = await server.db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    expect(user.privacy_accepted_at).toBe(server.clock.now().toISOString());
  });

  it('is refused without the privacy notice', async () => {
    const { email, code } = await inviteShop();
    const { body } = buildActivationRequest(email, code);

    await expect(
      server.api.activation.activateAccount({
        body: { ...body, accept_privacy: false },
      }),
    ).rejects.toMatchObject({ details: { field: 'accept_privacy' } });
  });

  it('accepts a code once, even in parallel', async () => {
    const { email, code } = await inviteShop();

    const outcomes = await collectOutcomes([
      activateAccount(email, code),
      activateAccount(email, code),
    ]);

    expect(outcomes.sort()).toEqual(['invalid_code', 'ok']);
  });

  it.each([
    [7 * DAY_MS - 1, 'ok'],
    [7 * DAY_MS, 'invalid_code'],
  ])('after %i ms ends as %s', async (elapsedMs, outcome) => {
    const { email, code } = await inviteShop();
    server.clock.advance(elapsedMs);

    expect(await collectOutcomes([activateAccount(email, code)])).toEqual([
      outcome,
    ]);
  });

  it('locks after 5 wrong codes', async () => {
    const { email, code } = await inviteShop();
    const wrongCode = createWrongDigits(code);
    await collectOutcomes(
      Array.from({ length: 5 }, () => activateAccount(email, wrongCode)),
    );

    await expect(activateAccount(email, code)).rejects.toMatchObject({
      code: 'sign_in_locked',
    });
  });

  it("activates a top-level distributor's owner", async () => {
    const admin = await server.createAdmin();
    const { email } = await admin.api.funding.createDistributor(
      buildBusinessRequest({ credit_allowance_minor: 500_000 }),
    );
    const { code } = await receiveInvitation(server, email);

    expect(await activateAndGetAccount(email, code)).toMatchObject({
      role: 'distributor',
      business: { parent_business_id: null, credit_allowance_minor: 500_000 },
    });
  });

  it('activates an invited admin', async () => {
    const email = 'new-admin@example.com';
    await server.db.transaction().execute(db =>
      inviteUser(server.context, db, {
        role: 'admin',
        business_id: null,
        display_name: 'Lucía',
        phone: '',
        email,
        locale: 'en',
      }),
    );
    const { code } = await receiveInvitation(server, email);

    expect(await activateAndGetAccount(email, code)).toMatchObject({
      role: 'admin',
      business: null,
    });
  });
});

describe('correcting an invitation', () => {
  it('invalidates the old code on a resend', async () => {
    const { distributor, business, email, code } = await inviteShop();
    await distributor.api.businesses.resendInvitation({
      params: { id: business.id },
    });
    const resent = await receiveInvitation(server, email);

    await expect(activateAccount(email, code)).rejects.toMatchObject({
      code: 'invalid_code',
    });
    await expect(activateAccount(email, resent.code)).resolves.toHaveProperty(
      'token',
    );
  });

  it('sends a new code to a corrected e-mail and invalidates the old one', async () => {
    const { distributor, shop, code } = await inviteShop();
    const email = 'corrected@example.com';
    await patchBusiness(distributor, shop, { email });
    const resent = await receiveInvitation(server, email);

    await expect(activateAccount(email, code)).rejects.toMatchObject({
      code: 'invalid_code',
    });
    await expect(activateAccount(email, resent.code)).resolves.toHaveProperty(
      'token',
    );
  });

  it('refuses a corrected e-mail that is in use', async () => {
    const { distributor, shop } = await inviteShop();

    await expect(
      patchBusiness(distributor, shop, { email: distributor.email }),
    ).rejects.toMatchObject({ code: 'email_taken' });
  });

  it('refuses another e-mail after activation', async () => {
    const { distributor, shop } = await createBranch(server);

    await expect(
      patchBusiness(distributor, shop, { email: 'other@example.com' }),
    ).rejects.toMatchObject({ code: 'email_locked' });
  });

  it('refuses a resend after activation', async () => {
    const { distributor, shop } = await createBranch(server);

    await expect(
      distributor.api.businesses.resendInvitation({
        params: { id: shop.businessId },
      }),
    ).rejects.toMatchObject({ code: 'no_invitation' });
  });
});

describe('a new owner of an existing business', () => {
  async function inviteNewOwner({ businessId }) {
    const { email, phone } = buildBusinessRequest().body;
    await runWalletTransaction(
      server.context,
      [businessId],
      async transaction =>
        replaceOwner(
          server.context,
          transaction,
          await getBusinessState(transaction.db, businessId),
          {
            display_name: 'Iván Mora',
            phone,
            email,
            locale: null,
          },
        ),
    );
    return { email, ...(await receiveInvitation(server, email)) };
  }

  it('takes over its balance and its suspension', async () => {
    const { distributor, shop } = await createBranch(server, {
      shop: { balance_minor: 7_000 },
    });
    await patchBusiness(distributor, shop, { status: 'suspended' });
    const { email, code } = await inviteNewOwner(shop);

    expect((await activateAndGetAccount(email, code)).business).toMatchObject({
      contact_name: 'Iván Mora',
      balance_minor: 7_000,
      status: 'suspended',
    });
  });

  it('signs the previous owner out', async () => {
    const shop = await server.createShop();
    await inviteNewOwner(shop);

    await expect(shop.getBalance()).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  it('cannot be readdressed by the distributor', async () => {
    const { distributor, shop } = await createBranch(server);
    await inviteNewOwner(shop);

    await expect(
      patchBusiness(distributor, shop, { email: 'other@example.com' }),
    ).rejects.toMatchObject({ code: 'email_locked' });
  });
});
