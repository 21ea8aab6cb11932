/**
 * The event side of an Expo module. `Payloads` maps each event name to its payload. An event
 * reaches every module that declares its name, so names must be unique across all modules.
 */
export interface NativeEmitter<Payloads> {
  addListener: <Name extends keyof Payloads & string>(
    name: Name,
    listener: (payload: Payloads[Name]) => void,
  ) => { remove: () => void };
}
