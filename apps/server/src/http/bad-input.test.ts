import { API } from '@homepoker/protocol';
import { expect, test } from 'vitest';
import { newId } from '../secrets.ts';
import { startServer } from '../testing/server.ts';

async function sender() {
  const server = await startServer();
  const { session } = await server.signIn('Asha');
  return async (route, type, payload) => {
    const [method, url] = route.split(' ');
    const headers = { authorization: `Bearer ${session}`, ...(type && { 'content-type': type }) };
    const reply = await server.app.inject({ method, url, headers, payload });
    return [reply.statusCode, reply.json()];
  };
}

const invalid = (message) => ({ code: 'invalid', message });

test('a body that is not JSON in UTF-8 is told so', async () => {
  const send = await sender();
  for (const type of ['application/x-www-form-urlencoded', 'text/plain', ';;', undefined]) {
    expect(await send('POST /api/tables', type, '{"name":"José"}')).toEqual([
      415,
      invalid('Send JSON, with Content-Type: application/json.'),
    ]);
  }
  const named = (encoding) =>
    send('POST /api/tables', 'application/json', Buffer.from('{"name":"José"}', encoding));
  expect(await named('latin1')).toEqual([400, invalid('Send the body in UTF-8.')]);
  expect(await named('utf8')).toMatchObject([200, { name: 'José' }]);
});

test('a route with no body takes a client that always names the content type', async () => {
  const send = await sender();
  expect(await send('DELETE /api/phone', 'application/json')).toEqual([200, {}]);
  expect(await send('POST /api/tables', 'application/json')).toEqual([
    400,
    invalid('This route needs a JSON body.'),
  ]);
});

test('a bad field or address is named, in the form of every other error', async () => {
  const send = await sender();
  expect(await send('POST /api/tables', 'application/json', '{"name":"a\\u0000"}')).toEqual([
    400,
    invalid('name: A name cannot hold control characters.'),
  ]);
  expect(await send('GET /api/stats?from=%00')).toEqual([
    400,
    invalid('from: Expected a month such as 2027-07'),
  ]);
  expect(await send('GET /api/games/%ff')).toEqual([400, invalid(expect.stringMatching(/url/))]);
  expect(await send('GET /api/live')).toEqual([426, invalid('Open this address as a WebSocket.')]);
});

test('a long list is read only as far as its first bad item', () => {
  const faultsIn = (route, body) => API[route].body.safeParse(body).error.issues.length;
  const imports = 'PUT /api/tables/:tableId/imports/:importId';
  const many = (item) => Array.from({ length: 400 }, () => item);
  expect(faultsIn(`${imports}/games`, { from: 0, games: many({}) })).toBeLessThan(10);
  expect(faultsIn(imports, { people: many({ nameDigests: many('') }) })).toBeLessThan(10);
  const have = Object.fromEntries(many(1).map((version, index) => [index, version]));
  expect(faultsIn('POST /api/commands', { deviceId: newId(), commands: [], have })).toBe(1);
});
