/** `callName` is the port and its method, such as `durableStore.multiSet`. */
export type CallInterceptor = (callName: string, call: () => Promise<unknown>) => Promise<unknown>;

/** Returns `port` with every method, except `synchronousMethods`, routed through `interceptor`. */
export function interceptCalls<Port extends object>(
  portName: string,
  port: Port,
  interceptor: CallInterceptor,
  synchronousMethods: (keyof Port)[] = [],
): Port {
  return new Proxy(port, {
    get(target, property) {
      const method: unknown = Reflect.get(target, property);
      if (typeof method !== 'function') return method;
      if (synchronousMethods.includes(property as keyof Port)) return method.bind(target);
      return (...parameters: unknown[]) =>
        interceptor(`${portName}.${String(property)}`, () => method.apply(target, parameters));
    },
  });
}
