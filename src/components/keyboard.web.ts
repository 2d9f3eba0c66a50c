// A browser keeps the focused field in view by itself, so the first load is spared the phone's library.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';

export function revealFocusedField(): void {}
