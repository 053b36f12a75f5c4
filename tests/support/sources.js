import { readdirSync, readFileSync } from 'node:fs';

const FOLDERS = ['navigation', 'screens', 'components', 'store', 'services', 'format', 'clinical'];

/** The text of all the app's own code. */
export const appSource = () =>
  FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
  )
    .concat('App.js')
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
