import dayPhoto from '../../../test/fixtures/media/scaffold-day.jpg';
import duskPhoto from '../../../test/fixtures/media/scaffold-dusk.jpg';
import videoUri from '../../../test/fixtures/media/scaffold.mp4';
import { seedFakeBackend } from '../../demo-history';
import { createDemoBackend, type FakeBackend } from '../../fake-backend';

async function fetchBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** It accepts the tokens of an earlier instance, so a session survives a reload. */
export async function loadDemoBackend(): Promise<FakeBackend> {
  const backend = createDemoBackend();
  const fixtures = {
    'scaffold-day.jpg': await fetchBytes(dayPhoto.uri),
    'scaffold-dusk.jpg': await fetchBytes(duskPhoto.uri),
    'scaffold.mp4': await fetchBytes(videoUri),
  };
  seedFakeBackend(backend, fixtures, new Date().toISOString());
  return backend;
}
