import { describe, expect, it } from 'vitest';
import { createUnknownEmail } from '../../../test/support/attempts';
import { dumpDatabase } from '../../../test/support/dumpDatabase';
import { createInvitationFixtures } from '../../../test/support/invitationFixtures';
import {
  buildBusinessRequest,
  createDistributorWithShop,
  patchBusiness,
  receiveInvitation,
} from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { HOUR_MS, MINUTE_MS } from '../clock';
import { sendDueMail } from '../mail/outbox';

const server = setUpTestServer();
const { inviteShop, activateAccount } = createInvitationFixtures(server);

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
    const { distributor, shop } = await createDistributorWithShop(server);

    await expect(
      patchBusiness(distributor, shop, { email: 'other@example.com' }),
    ).rejects.toMatchObject({ code: 'email_locked' });
  });

  it("refuses a distributor's correction of a new owner's e-mail", async () => {
    const { distributor, shop } = await createDistributorWithShop(server);
    const admin = await server.createAdmin();
    await admin.api.businessAdministration.inviteOwner({
      params: { id: shop.businessId },
      body: {
        ...buildBusinessRequest().body,
        client_request_id: crypto.randomUUID(),
        pin: admin.pin,
      },
    });

    await expect(
      patchBusiness(distributor, shop, { email: 'other@example.com' }),
    ).rejects.toMatchObject({ code: 'email_locked' });
  });

  it('refuses a resend after activation', async () => {
    const { distributor, shop } = await createDistributorWithShop(server);

    await expect(
      distributor.api.businesses.resendInvitation({
        params: { id: shop.businessId },
      }),
    ).rejects.toMatchObject({ code: 'no_invitation' });
  });
});

describe('the limit of 10 invitations an hour to one address', () => {
  async function exhaustLimit() {
    const invitation = await inviteShop();
    const resendInvitation = () =>
      invitation.distributor.api.businesses.resendInvitation({
        params: { id: invitation.business.id },
      });
    await Promise.all(Array.from({ length: 9 }, resendInvitation));
    return { ...invitation, resendInvitation };
  }

  it('refuses a resend', async () => {
    const { resendInvitation } = await exhaustLimit();

    await expect(resendInvitation()).rejects.toMatchObject({
      code: 'too_many_codes',
    });
  });

  it('refuses a correction back to that address', async () => {
    const { distributor, shop, email } = await exhaustLimit();
    await patchBusiness(distributor, shop, { email: createUnknownEmail() });

    await expect(
      patchBusiness(distributor, shop, { email }),
    ).rejects.toMatchObject({ code: 'too_many_codes' });
  });

  it('resets after an hour', async () => {
    const { resendInvitation } = await exhaustLimit();
    server.clock.advance(HOUR_MS);

    await expect(resendInvitation()).resolves.toHaveProperty('id');
  });
});
