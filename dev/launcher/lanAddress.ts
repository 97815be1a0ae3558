import type { NetworkInterfaceInfo } from 'node:os';

type InterfaceAddress = Pick<NetworkInterfaceInfo, 'address' | 'family' | 'internal'>;

/** Container, virtual machine and VPN interfaces, which a phone on Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE_NAME = /^(docker|br-|bridge|veth|virbr|vbox|vmnet|u?tun|tap|wg|tailscale)/i;

/** Returns `localhost` when the computer is on no network. */
export function findLanAddress(interfaces: NodeJS.Dict<InterfaceAddress[]>): string {
  const lanAddress = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? 'localhost';
}
