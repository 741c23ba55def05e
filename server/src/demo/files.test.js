import { existsSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { toPersonRow } from '../../test/cast.js';
import { openMedia } from '../domain/media/access.js';
import { enrolPeople } from '../domain/people/enrol.js';
import { readConfig } from '../infra/config.js';
import { createContext } from '../infra/context.js';
import { openServices } from '../services.js';
import { storeDrawing, storePdf } from './files.js';

test('a company in memory keeps its generated files off the disk', async () => {
  const config = { ...readConfig({ DATA_DIR: 'never-made', LOG_LEVEL: 'silent' }), inMemory: true };
  const services = await openServices(config);
  onTestFinished(services.close);
  const [id] = await createContext(services).transact((tx) =>
    enrolPeople(tx, [toPersonRow('ana')]),
  );
  const context = createContext(services, { actor: { id } });

  const [photo, pdf] = await context.transact(async (tx) => [
    await storeDrawing(tx, '<svg xmlns="http://www.w3.org/2000/svg" width="90" height="60"/>'),
    await storePdf(tx, { title: 'Leave', sections: [{ heading: 'Days', text: 'Thirty.' }] }),
  ]);

  expect(photo).toMatchObject({ kind: 'image', width: 90, height: 60 });
  const { read } = await openMedia(context, pdf.mediaKey, 'full');
  expect(String(await buffer(read({ start: 1, end: 3 })))).toBe('PDF');
  expect(await buffer(read())).toHaveLength(pdf.size);
  expect(existsSync(config.dataDir)).toBe(false);
});
