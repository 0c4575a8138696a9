import {
  buildActivationRequest,
  buildBusinessRequest,
  receiveInvitation,
} from './networkFixtures';
import type { TestServer } from './testServer';

export function createInvitationFixtures(server: TestServer) {
  /** A new distributor's pending shop, with the invitation that its owner received. */
  async function inviteShop(fields = {}) {
    const distributor = await server.createDistributor();
    const business = await distributor.api.businesses.createBusiness(
      buildBusinessRequest(fields),
    );
    const email = String(business.email);
    const invitation = await receiveInvitation(server, email);
    return {
      distributor,
      business,
      shop: { businessId: business.id },
      email,
      ...invitation,
    };
  }

  function activateAccount(email: string, code: string) {
    return server.api.activation.activateAccount(
      buildActivationRequest(email, code),
    );
  }

  async function activateAndGetAccount(email: string, code: string) {
    const { token } = await activateAccount(email, code);
    return server.createClient(token).account.getAccount();
  }

  return { inviteShop, activateAccount, activateAndGetAccount };
}
