export const profile = {
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Ramal?',
  signOutMessage:
    'Everything saved on this phone is erased. Your balance and history stay in your account.',
} as const;
