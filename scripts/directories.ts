import path from 'node:path';

export const PROJECT_DIRECTORY = path.dirname(__dirname);
/** The Expo project of the preview. */
export const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
