import type { ReceivedOrder, Settlement } from './orderStore';

export type ReplyKind = 'protocol' | 'html' | 'server_error' | 'disconnect';

interface ModeBehavior {
  /** Shown in the dev console. */
  description: string;
  /** `held` stays pending until it is settled explicitly; `discarded` leaves no record. */
  effect: Settlement | 'held' | 'discarded';
  /** `deferred` keeps the request open until the order settles. */
  reply: ReplyKind | 'deferred';
}

export const MODE_BEHAVIORS = {
  succeed: {
    description: 'Delivers the order.',
    effect: 'delivered',
    reply: 'protocol',
  },
  partial: {
    description: 'Delivers half the PINs, rounded up: 3 of 5.',
    effect: 'partly_delivered',
    reply: 'protocol',
  },
  fail: {
    description: 'Refuses: the operator is unavailable.',
    effect: 'operator_unavailable',
    reply: 'protocol',
  },
  invalid_number: {
    description: 'Refuses: the number is invalid.',
    effect: 'invalid_number',
    reply: 'protocol',
  },
  out_of_stock: {
    description: 'Refuses: the product is out of stock.',
    effect: 'out_of_stock',
    reply: 'protocol',
  },
  account_empty: {
    description: "Refuses: the network's account is empty.",
    effect: 'account_empty',
    reply: 'protocol',
  },
  pending: {
    description: 'Answers pending until the mode changes.',
    effect: 'held',
    reply: 'protocol',
  },
  stall: {
    description: 'Does not answer until the mode changes.',
    effect: 'held',
    reply: 'deferred',
  },
  lost_reply: {
    description: 'Delivers, then drops the connection.',
    effect: 'delivered',
    reply: 'disconnect',
  },
  garbage: {
    description: 'Delivers, then answers with HTML.',
    effect: 'delivered',
    reply: 'html',
  },
  server_error: {
    description: 'Delivers, then answers HTTP 500.',
    effect: 'delivered',
    reply: 'server_error',
  },
  connection_reset: {
    description: 'Drops the connection without recording the order.',
    effect: 'discarded',
    reply: 'disconnect',
  },
} as const satisfies Record<string, ModeBehavior>;

export type ProviderMode = keyof typeof MODE_BEHAVIORS;

export const PROVIDER_MODES = Object.keys(MODE_BEHAVIORS) as ProviderMode[];

export interface ModeSelection {
  mode: ProviderMode;
  /** How long a new order stays in progress before `mode` applies to it. */
  delayMs?: number;
}

export type ModeChooser = (order: ReceivedOrder) => ModeSelection;
