import { registerRootComponent } from 'expo';
import { App } from './App.js';

// No push or subscription vendor is chosen, so the release has neither provider.
const services = {};

registerRootComponent(() => <App services={services} />);
