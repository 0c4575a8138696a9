import { ERASURE_DELAY_DAYS } from '@ramal/core';

const CODE_FOOTNOTE =
  'The code works once and expires in 10 minutes. Never share it: nobody from Ramal will ask for it. If you did not request it, ignore this message.';
const IGNORE_FOOTNOTE = 'If you did not request a code, ignore this message.';

export const accountMailTexts = {
  sign_in: {
    subject: 'Your Ramal sign-in code',
    paragraphs: ['Enter this code to sign in.'],
    footnote: CODE_FOOTNOTE,
  },
  password_reset: {
    subject: 'Your code to reset your Ramal password',
    paragraphs: ['Enter this code to choose a new password.'],
    footnote: CODE_FOOTNOTE,
  },
  pin_reset: {
    subject: 'Your code to reset your transaction PIN',
    paragraphs: ['Enter this code in the app to choose a new transaction PIN.'],
    footnote:
      'The code works once and expires in 10 minutes. If you did not request it, someone knows your password: change it now.',
  },
  deletion: {
    subject: 'Your code to delete your Ramal account',
    paragraphs: [
      'Enter this code on the deletion page to close your account and erase your data.',
    ],
    footnote: CODE_FOOTNOTE,
  },
  activation_required: {
    subject: 'Activate your Ramal account first',
    paragraphs: [
      'You asked for a code, but your account is not activated yet, so it has no password.',
      'Open Ramal, tap “Activate your account” and enter the 8-digit code from your invitation.',
      'If you cannot find the invitation, or it is over 7 days old, ask the person who invited you to send it again.',
    ],
    footnote: IGNORE_FOOTNOTE,
  },
  account_deactivated: {
    subject: 'Your Ramal account is deactivated',
    paragraphs: [
      'You asked for a code, but this account is deactivated and its data is scheduled for erasure.',
      'To keep the account, ask your distributor or the network admin to have the deletion cancelled.',
    ],
    footnote: IGNORE_FOOTNOTE,
  },
  password_changed: {
    subject: 'Your Ramal password changed',
    paragraphs: [
      'Your password was changed and your other devices were signed out.',
    ],
    footnote:
      'If it was not you, use “Forgot password?” in the app right away and tell your distributor.',
  },
  pin_changed: {
    subject: 'Your transaction PIN changed',
    paragraphs: ['The transaction PIN of your Ramal account was changed.'],
    footnote:
      'If it was not you, change your password right away and tell your distributor.',
  },
  deletion_requested: {
    subject: 'We received your deletion request',
    paragraphs: [
      `Your Ramal account is now deactivated. We will erase your personal data in ${ERASURE_DELAY_DAYS} days.`,
      'The amounts of your transactions are kept, without your name. Any balance stays with the business: settle it with your distributor.',
    ],
    footnote:
      'If you change your mind or it was not you, the network admin can cancel the request until then.',
  },
  deletion_cancelled: {
    subject: 'Your deletion request was cancelled',
    paragraphs: [
      'The network admin cancelled your deletion request. Nothing was erased, and you can use Ramal again.',
    ],
    footnote: 'If you still want your data erased, you can request it again.',
  },
};
