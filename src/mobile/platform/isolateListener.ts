/** Wraps `listener` so that its exception reaches neither the emitter nor the other listeners. */
export function isolateListener<Values extends unknown[]>(
  listener: (...values: Values) => void,
): (...values: Values) => void {
  return (...values) => {
    try {
      listener(...values);
    } catch (error) {
      console.error('listener threw an exception', error);
    }
  };
}
