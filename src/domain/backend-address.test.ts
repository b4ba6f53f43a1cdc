import { expect, it } from 'vitest';

import { isLoopback, parseBackendAddress } from './backend-address';

it.each([
  ['https://wind.example.org', 'https://wind.example.org'],
  ['  Wind. Example.ORG/ ', 'https://wind.example.org'],
  ['HTTPS://wind.example.org:8443/Api/V1/', 'https://wind.example.org:8443/Api/V1'],
  ['wind.example.org:8443', 'https://wind.example.org:8443'],
  ['http://LOCALHOST:4010', 'http://localhost:4010'],
  ['http://[::1]:4010', 'http://[::1]:4010'],
])('reads %j as %s', (typed, address) => {
  expect(parseBackendAddress(typed, isLoopback)).toEqual({ address });
});

it.each([
  [' ', 'empty'],
  ['https://', 'malformed'],
  ['https//wind.example.org', 'malformed'],
  ['wind,example.org', 'malformed'],
  ['not an address', 'malformed'],
  ['ftp://wind.example.org', 'scheme'],
  ['http://wind.example.org', 'insecure'],
  ['http://127.0.0.1.example.org', 'insecure'],
  ['https://me@wind.example.org', 'extras'],
  ['wind.example.org?key=1', 'extras'],
])('refuses %j as %s', (typed, problem) => {
  expect(parseBackendAddress(typed, isLoopback)).toEqual({ problem });
});
