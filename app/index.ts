import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { createPhoneDevice } from './src/device/phone';
import { readServerUrl } from './src/device/phone/server-url';
import { App } from './src/shell/App';

const device = createPhoneDevice(readServerUrl());

AppRegistry.registerComponent('TeleExpertise', () => () => createElement(App, { device }));
