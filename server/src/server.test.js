import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { startCompany } from '../test/startCompany.js';

test('stopping lets a request finish, and does not then wait for its kept-alive connection', async () => {
  const { url, ana, stop } = await startCompany();
  const body = JSON.stringify({ type: 'group', name: 'Late', memberIds: [] });
  const socket = connect(new URL(url).port, '127.0.0.1').setEncoding('utf8');
  const head = [
    'POST /conversations HTTP/1.1',
    'host: localhost',
    `authorization: Bearer ${ana.token}`,
    'content-type: application/json',
    `content-length: ${body.length}`,
    'expect: 100-continue',
  ];
  socket.write(`${head.join('\r\n')}\r\n\r\n`);
  await once(socket, 'data');

  const stopping = stop();
  socket.write(body);

  expect((await once(socket, 'data'))[0]).toContain('201 Created');
  await stopping;
});
