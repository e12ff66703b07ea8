// What expo-network's native halves make of a phone's networks, Android's with its patch.

/**
 * `links` are the phone's networks, the one that carries its traffic first. A tunnel lists `VPN` among its
 * `transports`, and on Android also those of the networks under it, if its app has named them.
 */
export function networkOn(os, links) {
  const order = os === 'ios' ? ['VPN', 'WIFI', 'CELLULAR', 'ETHERNET'] : ['CELLULAR', 'WIFI', 'ETHERNET', 'VPN'];
  const typeOf = ({ transports }) => order.find((type) => transports.includes(type));
  const isLocal = (link) => !link.transports.includes('VPN') && ['WIFI', 'ETHERNET'].includes(typeOf(link));
  const type = links.length > 0 ? typeOf(links[0]) : 'NONE';
  return {
    type: os === 'ios' && type === 'VPN' ? 'UNKNOWN' : type,
    address: links.find(isLocal)?.address ?? '0.0.0.0',
  };
}
