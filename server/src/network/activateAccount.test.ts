import { describe, expect, it } from 'vitest';
import { collectOutcomes } from '../../../test/support/attempts';
import { createInvitationFixtures } from '../../../test/support/invitationFixtures';
import { createWrongDigits } from '../../../test/support/mail';
import {
  buildActivationRequest,
  buildBusinessRequest,
  receiveInvitation,
} from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { DAY_MS } from '../clock';
import { inviteUser } from './invitations';

const server = setUpTestServer();
const { inviteShop, activateAccount, activateAndGetAccount } =
  createInvitationFixtures(server);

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
