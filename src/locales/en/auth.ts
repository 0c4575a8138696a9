export const auth = {
  title: 'Sign in to Ramal',
  subtitle: 'Sell top-ups, TV and PINs from your balance.',
  email: 'E-mail',
  emailInvalid: 'Enter an e-mail like name@example.com.',
  password: 'Password',
  passwordRequired: 'Enter your password.',
  signIn: 'Sign in',
  forgotPassword: 'Forgot password?',
  invited: 'Invited by your distributor?',
  retryIn: 'Try again in {{time}}',
  signOutReasons: {
    expired:
      'Your session expired or was closed from another device. Sign in again.',
    deletionRequested:
      'Your account is deactivated and your data will be erased in {{days}} days. We e-mailed you a confirmation.',
  },
  stepProgress: 'Step {{step}} of {{total}}',

  oneTimeCode: 'One-time code',
  oneTimeCodeHint: 'We’ll e-mail you a code. You don’t need your password.',
  codeSignInTitle: 'Sign in with a code',
  sendCode: 'Send me the code',
  enterExistingCode: 'I already have a code',
  checkEmail: 'Check your e-mail',
  codeSent: 'We sent a code to {{email}}.',
  codeSentIfKnown:
    'If {{email}} has an active Ramal account, we sent it a code.',
  code: '{{length}}-digit code',
  codeHint: 'It expires in 10 minutes. Check your spam folder too.',
  codeIncomplete: 'Enter all {{length}} digits.',
  resend: 'Resend code',
  resendIn: 'Resend code in {{time}}',
  codeResent: 'We sent a new code. The previous one no longer works.',

  choosePassword: 'Choose a password',
  newPassword: 'New password',
  newPasswordHint: 'At least {{min}} characters. A short phrase works well.',
  passwordTooShort: 'Use at least {{min}} characters.',
  passwordTooLong: 'Use at most {{max}} characters.',
  otherDevicesSignOut: 'When you save it, your other devices are signed out.',

  newPin: {
    heading: 'Choose your PIN',
    message: 'These 4 digits confirm transfers and other moves of balance.',
    enter: 'Enter your new PIN',
    repeat: 'Enter it again',
    hint: 'Avoid your birth year and runs like 1234.',
    mismatch: 'The PINs don’t match. Start again.',
  },
  reset: {
    title: 'Reset password',
    emailMessage:
      'Enter your e-mail and we’ll send you a code to choose a new one.',
    submit: 'Save and sign in',
  },
  activation: {
    title: 'Activate your account',
    codeHeading: 'Welcome to Ramal',
    codeMessage:
      'Enter the e-mail that got the invitation, and the code in it.',
    codeHint:
      'It lasts 7 days. If you don’t have it, ask your distributor to send it again.',
    passwordMessage: 'You’ll use it with {{email}} to sign in.',
    acceptPrivacy: 'I have read and accept the privacy notice',
    privacyRequired: 'Tick the box at the end of the notice.',
    submit: 'Activate account',
  },
} as const;
