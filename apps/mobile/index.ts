import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { keepSplash } from '@/services/launch';

keepSplash();
registerRootComponent(App);
