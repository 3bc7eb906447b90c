import { createDevicePlatform } from './src/platform/device-platform';
import { registerApp } from './src/register-app';

registerApp(createDevicePlatform());
