import type { ErrorCode } from '../contract';

export const errorMessages: Record<ErrorCode, string> = {
  invalid_request:
    'Something you entered is not valid. Check it and try again.',
  unauthorized: 'Your session has ended. Sign in again.',
  forbidden: 'Your account is not allowed to do this.',
  https_required: 'The connection is not secure, so nothing was sent.',
  not_found: 'We couldn’t find this record.',
  payload_too_large: 'This is too large to send.',
  export_too_large:
    'There are too many transactions for one file. Choose fewer days.',
  rate_limited: 'Too many requests. Wait a moment and try again.',
  internal_error: 'Something went wrong on our side. Try again.',
  overloaded: 'Ramal is very busy right now. Try again in a moment.',

  invalid_credentials: 'The e-mail or password is wrong.',
  invalid_code: 'This code is wrong or has expired.',
  wrong_password: 'That isn’t your current password.',
  wrong_pin: 'Wrong PIN.',
  too_many_codes:
    'Too many codes were requested for this e-mail. Try again later.',
  sign_in_locked: 'Too many failed attempts. Wait 5 minutes.',
  pin_locked:
    'Too many wrong PINs. Sales and transfers are locked for 15 minutes.',

  request_conflict:
    'This was already sent with other details. Check History before trying again.',
  request_voided: 'This attempt was cancelled and no balance moved. Try again.',
  insufficient_balance: 'Insufficient balance.',
  suspended: 'This business is suspended.',
  unavailable: 'This product is unavailable right now.',
  price_changed: 'The price has changed.',
  invalid_number: 'This number is not valid for this product.',
  invalid_amount: 'This amount is not allowed.',
  invalid_quantity: 'This quantity is not allowed.',

  invalid_product: "Check the product's value, price and numbers.",
  provider_code_taken:
    'Another product has this code. Look for it among the retired ones too.',
  preview_outdated:
    'Something changed after the preview, so nothing was saved. Review it again.',
  discrepancy_already_resolved: 'This discrepancy has already been resolved.',
  resolution_not_applicable: 'This discrepancy cannot be resolved that way.',

  email_taken: 'Another account already uses this e-mail.',
  email_locked: 'The login e-mail can’t be changed once the account is active.',
  no_invitation: 'This business has no invitation waiting.',
  pin_required: 'Enter your PIN to grant credit.',
  not_distributor: 'This business is not a distributor.',
  already_reversed: 'This deposit has already been reversed.',
  exceeds_debt: 'This is more than the business owes.',
  parent_is_descendant:
    'A distributor can’t be moved under itself or one of its own businesses.',
  parent_unchanged:
    'The business is already there. Choose another distributor.',
  moved_concurrently:
    'Someone has just moved this business. Check where it is now.',
  reference_taken: 'A deposit with this bank slip is already recorded.',
  business_not_active: 'This business is not active.',
  suspended_by_admin: 'Only a network admin can lift this suspension.',
  credit_allowance_exceeded:
    'This goes over the distributor’s credit allowance.',
  request_already_open:
    'You already have a request waiting. Cancel it to send another.',
  request_already_decided: 'This request has already been decided.',
  no_distributor:
    'This business has no distributor. Its balance comes from deposits.',
  has_balance: 'This business still holds money. Reclaim balance first.',
  has_debt: 'This business owes money. Settle its debt first.',
  has_unsettled_sales:
    'This business has sales in process. Wait until they finish.',
  has_unposted_commission:
    'This business has commission still to be paid. Try again tomorrow.',
  has_children:
    'This business still has affiliated businesses. Remove or move them first.',
};
