/** Local storage survives a reload, and the panel shares it with the app's iframe. */
export const AIRPLANE_MODE_KEY = 'preview.airplaneMode';

export function isAirplaneModeOn(): boolean {
  return localStorage.getItem(AIRPLANE_MODE_KEY) === 'true';
}

export function setAirplaneMode(isOn: boolean): void {
  localStorage.setItem(AIRPLANE_MODE_KEY, String(isOn));
  // The browser sends `storage` only to the other documents of this origin.
  window.dispatchEvent(new StorageEvent('storage'));
}

/** `listener` may also run when the value has not changed. */
export function subscribeToAirplaneMode(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
