/** Shows the app alone, filling the window. Any other address shows it in the phone frame. */
export const APP_VIEW_PATH = '/?view=app';

export function isAppView(search: string): boolean {
  return new URLSearchParams(search).get('view') === 'app';
}
