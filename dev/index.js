import { registerRootComponent } from 'expo';
import { App } from '../App.js';

const services = {};

registerRootComponent(() => <App services={services} />);
