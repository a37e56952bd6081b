import { useCallback, useEffect, useState } from 'react';
import type { AppDependencies } from '../AppDependencies';
import { openServices, startServices, type Services } from './openServices';

/** Opens the services on mount, and runs their background work until unmount. */
export function useServices(dependencies: AppDependencies) {
  const [services, setServices] = useState<Services>();
  const [hasFailed, setHasFailed] = useState(false);

  const loadServices = useCallback(() => {
    setHasFailed(false);
    openServices(dependencies).then(setServices, () => setHasFailed(true));
  }, [dependencies]);

  useEffect(loadServices, [loadServices]);
  useEffect(() => services && startServices(services), [services]);

  return { services, hasFailed, loadServices };
}
