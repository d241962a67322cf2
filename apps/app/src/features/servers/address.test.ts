import { readServerLink } from './address.ts';

test.each([
  [' Poker.Example.com ', 'https://poker.example.com', '/'],
  ['poker.example.com:8443/', 'https://poker.example.com:8443', '/'],
  ['192.168.1.20:8080', 'http://192.168.1.20:8080', '/'],
  ['garage.local:8080', 'http://garage.local:8080', '/'],
  ['HTTP://10.0.0.5:8080/link#AB-CD', 'http://10.0.0.5:8080', '/link#AB-CD'],
  ['Join Crew on Home Poker: https://a.example/join/X2\n', 'https://a.example', '/join/X2'],
  ['https://a.example//b.example', 'https://a.example', '/b.example'],
])('%j is a server', (typed, origin, path) => {
  expect(readServerLink(typed)).toEqual({ origin, path });
});

test.each([
  ['', /such as/],
  ['my server', /such as/],
  ['ftp://a.example', /such as/],
  ['https://poker.example.com@b.example', /such as/],
  ['http://poker.example.com', /must use https/],
  ['http://192.168.1.20.example.com', /must use https/],
  ['http://172.32.0.1', /must use https/],
])('%j is refused', (typed, reason) => {
  expect(readServerLink(typed).message).toMatch(reason);
});
