import type { Device } from '../application/ports';
import { createServiceContext } from './createServiceContext';

export const [DeviceProvider, useDevice] =
  createServiceContext<Device>('Device');
