import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { createPhoneDevice } from '../../app/src/device/phone';
import { App } from '../../app/src/shell/App';

// Unlike the release entry, this one accepts plain HTTP, to reach `npm run dev`.
const device = createPhoneDevice(Config.DEV_SERVER_URL ?? 'http://localhost:3000');

AppRegistry.registerComponent('TeleExpertise', () => () => createElement(App, { device }));
