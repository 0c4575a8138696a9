export const auth = {
  title: 'Sign in to Ramal',
  subtitle: 'Sell top-ups, TV and PINs from your balance.',
  email: 'E-mail',
  emailInvalid: 'Enter an e-mail like name@example.com.',
  password: 'Password',
  passwordRequired: 'Enter your password.',
  signIn: 'Sign in',
  lockedOut: 'Too many failed attempts. Wait 5 minutes.',
  retryIn: 'Try again in {{time}}',
  signOutReasons: {
    expired:
      'Your session expired or was closed from another device. Sign in again.',
  },
} as const;
