import { createBrowserDevice } from '../src/device/browser';
import { mountApp } from './mount-app';

const NAMESPACE = 'tele';

mountApp(createBrowserDevice(NAMESPACE), NAMESPACE);
