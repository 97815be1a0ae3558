import type { Language } from './locale';

const en = {
  NSCameraUsageDescription:
    'Toeboard uses the camera to take photos and videos for your safety reports.',
  NSMicrophoneUsageDescription:
    'Toeboard uses the microphone to record sound in the videos that you add to a report.',
  NSPhotoLibraryUsageDescription:
    'Toeboard adds the photos and videos that you choose to your safety reports.',
  NSLocationWhenInUseUsageDescription:
    'Toeboard reads your location once for each report, to record where it happened. It never tracks you.',
};

const es = {
  NSCameraUsageDescription:
    'Toeboard usa la cámara para tomar fotos y videos para sus reportes de seguridad.',
  NSMicrophoneUsageDescription:
    'Toeboard usa el micrófono para grabar el sonido de los videos que usted agrega a un reporte.',
  NSPhotoLibraryUsageDescription:
    'Toeboard agrega a sus reportes de seguridad las fotos y los videos que usted elige.',
  NSLocationWhenInUseUsageDescription:
    'Toeboard consulta su ubicación una vez por reporte, para registrar dónde ocurrió. Nunca rastrea sus movimientos.',
};

/** The text of the iOS permission prompts, which app.config.ts compiles into the app. */
export const USAGE_DESCRIPTIONS: Record<Language, typeof en> = { en, es };
