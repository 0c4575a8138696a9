import {
  appContract,
  createServices,
  type SendRequest,
  type Services,
} from '@ramal/core';

export type AppServices = Services<typeof appContract, Blob>;

export function createAppServices(sendRequest: SendRequest): AppServices {
  return createServices(appContract, sendRequest);
}
