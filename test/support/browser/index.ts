export { APP_VIEW_PATH } from '../../../dev/preview/appViewPath';
export { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './browserOptions';
export { setAirplaneMode } from './setAirplaneMode';
