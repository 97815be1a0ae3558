import { act, screen, waitFor } from '@testing-library/react-native';
import {
  selectDraft,
  selectMediaProcessingCount,
  selectUser,
} from '../../../apps/mobile/src/store';
import type { PickedMedia } from '../../../apps/mobile/src/device/media/MediaDevices';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

export type MediaForm = Awaited<ReturnType<typeof openMediaForm>>;

/** Opens a new near miss, and returns a page object for its "Photos and video" field. */
export async function openMediaForm() {
  const app = await renderApp();
  const devices = app.device.media;
  await pressButton('New report');
  await pressButton(/^Near miss/);
  await screen.findByText('Photos and video');
  const draftId = Object.keys(app.getStore().getState().drafts.entities)[0]!;

  const getDraft = () => selectDraft(app.getStore().getState(), draftId)!;
  const getProcessingCount = () => selectMediaProcessingCount(app.getStore().getState(), draftId);

  async function waitForProcessing() {
    await waitFor(() => expect(getProcessingCount()).toBe(0), { interval: 5 });
  }

  /** Resolves to the text of each attached fake file, in order, once processing has finished. */
  async function readAttachedFiles() {
    await waitForProcessing();
    return getDraft().media.map(({ relative_path }) =>
      devices.files.readContent(app.phone.files.getUri(relative_path)),
    );
  }

  async function pickItems(items: PickedMedia[]) {
    devices.gallery.nextSelection = items;
    await pressButton('Gallery');
    await waitForProcessing();
  }

  async function pickPhotos(count: number) {
    await pickItems(
      Array.from({ length: count }, (_, index) => devices.files.createPhoto(`photo ${index + 1}`)),
    );
  }

  /** Opens My open actions over the current screen. */
  async function tapReminder() {
    const data = {
      user_id: selectUser(app.getStore().getState()).id,
      subject: { kind: 'due_actions' },
    };
    const notification = { id: 'reminder', timeMs: 0, title: '', body: '', data };
    await act(async () => app.phone.notifications.tapNotification(notification));
  }

  return {
    app,
    devices,
    getDraft,
    getProcessingCount,
    readAttachedFiles,
    pickItems,
    pickPhotos,
    tapReminder,
  };
}

/** A promise for a fake's delay, which a test settles inside `act`. */
export function createDelay() {
  let resolve: () => void;
  let reject: (error: Error) => void;
  const promise = new Promise<void>((...callbacks) => ([resolve, reject] = callbacks));
  return {
    promise,
    resolve: () => act(async () => resolve()),
    reject: (message: string) => act(async () => reject(new Error(message))),
  };
}
