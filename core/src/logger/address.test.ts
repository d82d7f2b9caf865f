import { expect, test } from 'vitest';
import { tidyAddress } from '../links/address.ts';
import { LOGGER_ON_WIFI, readBeacon } from './address.ts';

test.each([
  [' 10.1.2.3 ', '10.1.2.3'],
  ['10.1.2.3:7223', '10.1.2.3'],
  ['10,1,2,3', '10.1.2.3'],
  ['010.001.002.003', '10.1.2.3'],
  ['http://10.1.2.3/', '10.1.2.3'],
  ['Logger.local:65535', 'logger.local:65535'],
  ['[::1]:9000', '[::1]:9000'],
])('%j means %s', (typed, address) => {
  expect(tidyAddress(typed, LOGGER_ON_WIFI.usualAddress)).toBe(address);
});

test.each(['', '10.1.2', '10.1.2.256', '10.1.2.3:0', '10.1.2.3:65536', 'my logger'])('%j is refused', (typed) => {
  expect(() => tidyAddress(typed, LOGGER_ON_WIFI.usualAddress)).toThrow('is not an address');
});

test('a beacon with a stray comma still gives its sender’s address', () => {
  const beacon = Buffer.from('{"beacon":{"name":"RCT","port":7223,"serial":"1","ip":["10.0.0.9",]}}');
  expect(readBeacon(beacon, '10.1.2.3')).toEqual({ address: '10.1.2.3', name: 'RCT' });
});
