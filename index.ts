import 'react-native-get-random-values';
import '@/config/validation';
import { registerRootComponent } from 'expo';
import { handBackSignIn } from '@/services/online/signIn/handBackSignIn';
import { App } from './App';

// A sign-in window only hands its result to the app that opened it.
if (!handBackSignIn()) registerRootComponent(App);
