/** Sign in with Apple is offered on iOS, by this file's `.ios.tsx` twin. */
export const AppleSignIn = (): null => null;
