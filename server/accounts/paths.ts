export const ACCOUNT_PATHS = {
  signIn: '/account/sign-in',
  signUp: '/account/sign-up',
  signOut: '/account/sign-out',
  consent: '/account/consent',
  verify: '/account/verify',
  forgot: '/account/forgot',
  password: '/account/password',
  problem: '/account/problem',
} as const;
