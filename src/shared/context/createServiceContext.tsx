import { createContext, useContext, type PropsWithChildren } from 'react';

/** Returns a provider that takes a service as a prop, and the hook that reads it. */
export function createServiceContext<Service>(serviceName: string) {
  const Context = createContext<Service | undefined>(undefined);

  function ServiceProvider({
    service,
    children,
  }: PropsWithChildren<{ service: Service }>) {
    return <Context.Provider value={service}>{children}</Context.Provider>;
  }

  function useService(): Service {
    const service = useContext(Context);
    if (service === undefined) {
      throw new Error(
        `${serviceName}Provider is missing from the component tree`,
      );
    }
    return service;
  }

  return [ServiceProvider, useService] as const;
}
