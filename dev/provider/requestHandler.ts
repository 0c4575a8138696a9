import type {
  IncomingMessage,
  RequestListener,
  ServerResponse,
} from 'node:http';
import { json } from 'node:stream/consumers';
import type { OrderResponse } from '../../server/src/provider/protocol';
import type { OrderReply } from './orderProcessor';
import { receivedOrderSchema, type ReceivedOrder } from './orderStore';

interface ProtocolBackend {
  apiKey: string;
  receiveOrder(order: ReceivedOrder): Promise<OrderReply>;
  getOrderStatus(reference: string): OrderResponse;
  listProducts(): { product_code: string; available: boolean }[];
  getBalance(): number;
  hasStatusOutage(): boolean;
}

const STATUS_ROUTE_PREFIX = 'GET /orders/';

function sendJson(
  response: ServerResponse,
  statusCode: number,
  body: object,
): void {
  response.statusCode = statusCode;
  response.setHeader('content-type', 'application/json');
  response.end(JSON.stringify(body));
}

function sendOrderReply(response: ServerResponse, reply: OrderReply): void {
  switch (reply.kind) {
    case 'protocol':
      sendJson(response, 200, reply.body);
      break;
    case 'server_error':
      sendJson(response, 500, { error: 'internal_error' });
      break;
    case 'html':
      response.setHeader('content-type', 'text/html');
      response.end('<html><body><h1>Under maintenance</h1></body></html>');
      break;
    case 'disconnect':
      response.destroy();
      break;
  }
}

async function routeRequest(
  backend: ProtocolBackend,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const route = `${request.method} ${request.url}`;
  if (request.headers.authorization !== `Bearer ${backend.apiKey}`) {
    sendJson(response, 401, { error: 'unauthorized' });
  } else if (route === 'POST /orders') {
    const order = receivedOrderSchema.parse(await json(request));
    sendOrderReply(response, await backend.receiveOrder(order));
  } else if (backend.hasStatusOutage()) {
    sendJson(response, 503, { error: 'unavailable' });
  } else if (route.startsWith(STATUS_ROUTE_PREFIX)) {
    const reference = decodeURIComponent(
      route.slice(STATUS_ROUTE_PREFIX.length),
    );
    sendJson(response, 200, backend.getOrderStatus(reference));
  } else if (route === 'GET /products') {
    sendJson(response, 200, { products: backend.listProducts() });
  } else if (route === 'GET /account') {
    sendJson(response, 200, { balance_minor: backend.getBalance() });
  } else {
    sendJson(response, 404, { error: 'unknown_route' });
  }
}

/** Serves the routes of docs/provider-protocol.md from `backend`. */
export function createRequestHandler(
  backend: ProtocolBackend,
): RequestListener {
  return (request, response) => {
    routeRequest(backend, request, response).catch((error: unknown) => {
      sendJson(response, 400, { error: String(error) });
    });
  };
}
