/** A page cannot learn its computer's address. expo-network would ask an outside service, so it is not called. */
export function watchWifiAddress(listener: (address: string | null) => void): () => void {
  listener(null);
  return () => {};
}
