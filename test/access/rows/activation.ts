import { readMailedCode } from '../../support/mail';
import {
  buildActivationRequest,
  buildBusinessRequest,
} from '../../support/networkFixtures';
import { PUBLIC, type AccessRows } from '../accessTable';

export const activation: AccessRows<'activation'> = {
  activateAccount: {
    expected: PUBLIC,
    async sendRequest({ api }, { server, parent }) {
      const { body } = buildBusinessRequest();
      await parent.api.businesses.createBusiness({ body });
      const code = await readMailedCode(server, body.email);
      return api.activation.activateAccount(
        buildActivationRequest(body.email, code),
      );
    },
  },
};
