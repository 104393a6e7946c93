import { createRequiredContext } from '../runtime/required-context';
import type { Device } from './device';

export const [DeviceProvider, useDevice] = createRequiredContext<Device>('Device');
