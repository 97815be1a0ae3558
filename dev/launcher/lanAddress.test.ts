import { expect, it } from 'vitest';
import { findLanAddress } from './lanAddress';

const LOOPBACK = { address: '127.0.0.1', family: 'IPv4', internal: true } as const;

it('skips loopback, container and IPv6 addresses', () => {
  const lanAddress = findLanAddress({
    lo: [LOOPBACK],
    docker0: [{ address: '172.17.0.1', family: 'IPv4', internal: false }],
    wlan0: [
      { address: 'fe80::1', family: 'IPv6', internal: false },
      { address: '192.168.1.20', family: 'IPv4', internal: false },
    ],
  });

  expect(lanAddress).toBe('192.168.1.20');
});

it('returns localhost without a network', () => {
  expect(findLanAddress({ lo: [LOOPBACK] })).toBe('localhost');
});
