import { createMediaDevices } from './createMediaDevices';
import { processPhoto } from './processPhoto';

jest.mock('./processPhoto', () => ({ processPhoto: jest.fn() }));
jest.mock('expo-video', () => ({}));

it('processes one photo at a time', async () => {
  const events: string[] = [];
  jest.mocked(processPhoto).mockImplementation(async (uri) => {
    events.push(`start ${uri}`);
    await new Promise((resolve) => setTimeout(resolve));
    events.push(`end ${uri}`);
    return uri;
  });
  const devices = createMediaDevices();

  await Promise.all([devices.processPhoto('a'), devices.processPhoto('b')]);

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});
