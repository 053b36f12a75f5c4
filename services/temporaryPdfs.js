import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { nowMs } from './clock';
import { watchPresence } from './presence';
import { MINUTE } from '../clinical/time';
import { regionalPaper } from '../i18n/region';

const GRACE_PERIOD = 10 * MINUTE;

/** File name to the time until which the file must stay. Any other file is a leftover. */
const keptUntil = new Map();
let rendering = 0;

function sweep() {
  // A file being rendered has no name here yet.
  if (rendering > 0) return;
  for (const [name, until] of keptUntil) if (until <= nowMs()) keptUntil.delete(name);
  try {
    // expo-print writes here, even when it fails, and never tidies up.
    const folder = new Directory(Paths.cache, 'Print');
    if (!folder.exists) return;
    for (const file of folder.list()) if (!keptUntil.has(file.name)) file.delete();
  } catch {
    // Tried again on the next export, deletion, return to the app or launch.
  }
}

/** Renders a PDF, which stays until it is discarded or its grace period ends. */
export async function createPdf(html, name) {
  rendering += 1;
  try {
    // textZoom stops Android applying the phone's font size, which would spill onto a second page.
    const { uri } = await printToFileAsync({ html, ...regionalPaper(), textZoom: 100 });
    const file = new File(uri);
    file.rename(name);
    keptUntil.set(name, Infinity);
    return file;
  } finally {
    rendering -= 1;
    sweep();
  }
}

export function discardPdf(file) {
  keptUntil.delete(file.name);
  sweep();
}

export function discardPdfAfterGrace(file) {
  keptUntil.set(file.name, nowMs() + GRACE_PERIOD);
  setTimeout(sweep, GRACE_PERIOD);
}

export function discardAllPdfs() {
  keptUntil.clear();
  sweep();
}

/** Clears what an earlier run left, then checks on each return, since timers stop in the background. */
export function watchPdfs() {
  discardAllPdfs();
  // An iOS share sheet left open stands above the lock, so it must have nothing left to send.
  return watchPresence(({ wasAwayLong }) =>
    wasAwayLong && Platform.OS === 'ios' ? discardAllPdfs() : sweep(),
  );
}
