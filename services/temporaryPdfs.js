import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import pTimeout from 'p-timeout';
import { AppState } from 'react-native';

import { nowMs } from './clock';
import { MINUTE } from '../clinical/time';
import { getPaperSize } from '../i18n/region';

export const GRACE_PERIOD = 10 * MINUTE;
// On Android expo-print may never answer.
const PRINT_TIME_LIMIT_MS = 20_000;

// expo-print writes here too, even when it fails, and never removes a file.
const getPdfFolder = () => new Directory(Paths.cache, 'Print');

/** File name to { until, isShared }. Any other file is a leftover. */
const kept = new Map();
let printing = 0;

function sweep() {
  // A file being printed has no name here yet.
  if (printing > 0) return;
  for (const [name, { until }] of kept) if (until <= nowMs()) kept.delete(name);
  try {
    const folder = getPdfFolder();
    if (!folder.exists) return;
    for (const file of folder.list()) if (!kept.has(file.name)) file.delete();
  } catch {
    // Tried again on the next export, deletion, return to the app or launch.
  }
}

/** Resolves to a PDF as base64. Expo Go hides the file that expo-print writes, so that is not read. */
export async function printPdf(html) {
  printing += 1;
  try {
    // textZoom stops Android applying the phone's font size, which would spill onto a second page.
    const job = printToFileAsync({ html, ...getPaperSize(), textZoom: 100, base64: true });
    // An answer after the time limit still leaves a file.
    job.then(sweep, sweep);
    return (await pTimeout(job, { milliseconds: PRINT_TIME_LIMIT_MS })).base64;
  } finally {
    printing -= 1;
    sweep();
  }
}

/** Keeps a file for a while. One that `isShared` is in another app's hands, and outlasts a lock. */
export function keepPdf(name, duration, { isShared = false } = {}) {
  kept.set(name, { until: nowMs() + duration, isShared });
  setTimeout(sweep, duration);
}

export const isPdfKept = (name) => kept.get(name)?.until > nowMs();

/** Resolves to the file's URI. */
export async function writeTemporaryPdf(name, base64) {
  const folder = getPdfFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  await file.write(base64, { encoding: 'base64' });
  return file.uri;
}

export function discardPdf(name) {
  kept.delete(name);
  sweep();
}

export function discardUnsharedPdfs() {
  for (const [name, { isShared }] of kept) if (!isShared) kept.delete(name);
  sweep();
}

export function discardAllPdfs() {
  kept.clear();
  sweep();
}

/** Clears what an earlier run left, then checks on each return, since timers stop in the background. */
export function watchPdfs() {
  discardAllPdfs();
  const subscription = AppState.addEventListener('change', sweep);
  return () => subscription.remove();
}
