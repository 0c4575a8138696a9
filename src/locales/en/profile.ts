export const profile = {
  security: 'Password and devices',
  language: 'Language',
  languageNotSaved: 'We couldn’t save the language. Check your connection.',
  version: 'Ramal {{version}}',
  connectionRequired: 'You need a connection for this.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Ramal?',
  signOutMessage:
    'Everything saved on this phone is erased. Your balance and history stay in your account.',
  signOutSaleWarning:
    'A sale is still processing. If you sign out now, check History before you sell it again.',
  signOutTransferWarning:
    'A transfer is still unconfirmed. If you sign out now, check History before you send it again.',
  pin: {
    title: 'Transaction PIN',
    changeHeading: 'Change your PIN',
    changeMessage: 'First confirm the one you use now.',
    current: 'Enter your current PIN',
    changed: 'Your PIN changed',
    changedMessage: 'Use the new one from now on.',
    resetTitle: 'Reset PIN',
    confirmIdentity: 'Confirm it’s you',
    resetMessage:
      'Enter your password and we’ll e-mail you a code to choose a new PIN.',
    adminResetTitle: 'An admin’s PIN is reset on the server',
    adminResetMessage:
      'Your PIN records deposits, so e-mail is not enough to replace it. Ask whoever runs your Ramal server to reset it.',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    forgottenHint: 'Forgot it? Sign out and tap “Forgot password?”.',
    submit: 'Save password',
    changed: 'Your password changed.',
  },
  devices: {
    title: 'Signed-in devices',
    hint: 'Lost a phone, or don’t recognise one? Sign it out.',
    current: 'This phone',
    unnamed: 'Unnamed device',
    lastUsed: 'Last used {{relativeTime}}',
    signOutLabel: 'Sign out {{name}}',
    signOutTitle: 'Sign out {{name}}?',
    signOutMessage:
      'It can no longer sell or see your account. If someone else may know your password, change it too.',
    signedOut: 'The device was signed out.',
  },
  lowBalance: {
    title: 'Low-balance alert',
    message:
      'We tell you when your balance drops below this amount, so you can top it up in time.',
    amount: 'Alert me below',
    off: 'Off',
    turnOff: 'Turn the alert off',
    saved: 'Alert saved.',
    turnedOff: 'Alert turned off.',
  },
} as const;
