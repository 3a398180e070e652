import { registerRootComponent } from 'expo';
import { App } from '../App.js';
import { createLocalPush } from './services/localPush.js';
import { createLocalSubscriptions } from './services/localSubscriptions.js';

const services = { push: createLocalPush(), subscriptions: createLocalSubscriptions() };

registerRootComponent(() => <App services={services} />);
