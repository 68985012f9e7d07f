export const auth = {
  tagline: 'Survey your roads and get them repaired.',
  email: 'Work e-mail',
  emailPlaceholder: 'name@your-town.org',
  sendCode: 'Send code',
  noPassword: 'We e-mail you a 6-digit code. There is no password.',
  expired: {
    title: 'Please sign in again',
    message:
      'Your sign-in has ended. Unsent images and work orders are safe on this phone.',
  },
  checkEmail: 'Check your e-mail',
  codeSentTo: 'Enter the 6-digit code we sent to',
  code: '6-digit code',
  signIn: 'Sign in',
  resendIn: 'Send a new code in {{time}}',
  resend: 'Send a new code',
  resent: 'We sent you a new code',
  useAnotherEmail: 'Use another e-mail',
  noOrganisation: {
    title: 'Account not linked to an organisation',
    message: 'Ask your administrator to add {{email}}, then sign in again.',
  },
  errors: {
    invalidEmail: 'Enter an e-mail address like name@your-town.org.',
    incompleteCode: 'Enter all 6 digits.',
    invalidCode:
      'This code is wrong or has expired. Check it, or send a new one.',
    rateLimited: 'Too many attempts. Please try again later.',
    offline: 'You are offline. Connect to the internet to sign in.',
    unavailable:
      'Kerbline could not be reached. Check your connection and try again.',
  },
};
