import { createServiceContext } from '../../../shared/context/createServiceContext';
import type { Simulator } from '../application/Simulator';

export const [SimulatorProvider, useSimulator] =
  createServiceContext<Simulator>('Simulator');
