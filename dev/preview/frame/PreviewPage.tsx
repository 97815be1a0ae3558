import type { ReactElement } from 'react';
import { API_URL } from '../network/createPreviewBackend';
import { AirplaneModeSwitch } from './AirplaneModeSwitch';
import { DemoLogins } from './DemoLogins';
import { LockScreenSwitch } from './LockScreenSwitch';
import { PhoneFrame } from './PhoneFrame';
import './previewPage.css';

export function PreviewPage(): ReactElement {
  return (
    <main className="preview-page">
      <PhoneFrame />
      <aside className="preview-panel" aria-label="Preview controls">
        <header>
          <h1>Toeboard preview</h1>
          <p>{API_URL ? `Server: ${API_URL}` : 'In-memory server. A reload empties it.'}</p>
        </header>
        <AirplaneModeSwitch />
        <LockScreenSwitch />
        <DemoLogins />
      </aside>
    </main>
  );
}
