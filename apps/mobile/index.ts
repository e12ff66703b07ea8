import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { keepSplash } from '@/services/system/launch';

keepSplash();
registerRootComponent(App);
