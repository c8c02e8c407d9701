import { once } from 'node:events';
import { createServer } from 'node:net';

import { addCleanup } from '../../tests/support/cleanup';
import { assertPortsAreFree, findProgram } from './prerequisites';

it('names a missing program', () => {
  expect(() => findProgram('gleisfunk-missing-program', 'Java 17 or later')).toThrow(
    'Missing prerequisite: Java 17 or later; "gleisfunk-missing-program" was not found.',
  );
});

it('names a busy port and its service', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  addCleanup(() => server.close());
  await once(server, 'listening');
  const { port } = server.address();

  await expect(assertPortsAreFree({ 'Auth emulator': port })).rejects.toThrow(
    `Port ${port} (Auth emulator) is in use`,
  );
});
