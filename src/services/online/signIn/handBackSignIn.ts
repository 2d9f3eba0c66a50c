/** On a phone the system's browser hands the answer back itself, so the app always starts. */
export const handBackSignIn = (): boolean => false;
