import 'react-native-get-random-values';
import '@/config/validation';
import { registerRootComponent } from 'expo';
import { App } from './App';

registerRootComponent(App);
