export const signedOutRoutes = [
  {
    name: 'SignIn',
    path: 'sign-in',
    title: 'Sign in',
    loadScreen: () => import('../../screens/auth/SignInScreen.js'),
  },
  {
    name: 'SignUp',
    path: 'sign-up',
    title: 'Create account',
    loadScreen: () => import('../../screens/auth/SignUpScreen.js'),
  },
  {
    name: 'ForgotPassword',
    path: 'forgot-password',
    title: 'Forgot password',
    loadScreen: () => import('../../screens/auth/ForgotPasswordScreen.js'),
  },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    title: 'New password',
    loadScreen: () => import('../../screens/auth/ResetPasswordScreen.js'),
  },
  {
    name: 'Welcome',
    path: 'welcome',
    title: 'Welcome',
    loadScreen: () => import('../../screens/auth/WelcomeScreen.js'),
  },
];

/** For a user who is signed in and belongs to no business. */
export const businessSetupRoutes = [
  {
    name: 'BusinessSetup',
    path: 'set-up',
    title: 'Set up your business',
    loadScreen: () => import('../../screens/auth/BusinessSetupScreen.js'),
  },
];
