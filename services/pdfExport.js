// Each export resolves to 'sent', 'saved' or 'unconfirmed' (the outcome cannot be seen), and rejects if
// it fails, is cancelled or meets the lock.

import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { appLock, LockedError } from './appLock';
import {
  discardPdf,
  GRACE_PERIOD,
  isPdfKept,
  keepPdf,
  printPdf,
  writeTemporaryPdf,
} from './temporaryPdfs';
import { MINUTE } from '../clinical/time';

const MIME_TYPE = 'application/pdf';
const COPY_ACTIVITY = 'com.apple.UIKit.activity.CopyToPasteboard';
const TIME_TO_WRITE_MAIL = 30 * MINUTE;

function assertUnlocked() {
  if (appLock.isLockedOrDue()) throw new LockedError();
}

// A picker stands above the lock and can answer hours later, and printing takes time too.
async function printWhileUnlocked(html) {
  assertUnlocked();
  const base64 = await printPdf(html);
  assertUnlocked();
  return base64;
}

// expo-sharing cannot see a cancel; React Native's Share can, but sends files on iOS only.
async function shareOnIos(uri, name) {
  const { action, activityType } = await Share.share(
    { url: uri },
    { excludedActivityTypes: [COPY_ACTIVITY] },
  );
  if (action !== Share.sharedAction || activityType === COPY_ACTIVITY)
    throw new Error('not shared');
  // Locking takes the file from an open sheet, so this cannot count as an export.
  assertUnlocked();
  if (!isPdfKept(name)) throw new Error('file removed');
  discardPdf(name);
  return 'sent';
}

async function shareOnAndroid(uri, name) {
  keepPdf(name, TIME_TO_WRITE_MAIL);
  await shareAsync(uri, { mimeType: MIME_TYPE });
  if (!isPdfKept(name)) throw new LockedError();
  // Mail apps read the file after the share sheet has closed.
  keepPdf(name, GRACE_PERIOD, { isShared: true });
  return 'unconfirmed';
}

/**
 * The share sheet opens only if the export `isWanted` still. `onReady` runs as it opens, so that no
 * screen waits on its answer.
 */
export async function sharePdf({ html, name, isWanted, onReady }) {
  const base64 = await printWhileUnlocked(html);
  try {
    // iOS never answers if a target is picked and then cancelled.
    keepPdf(name, GRACE_PERIOD);
    const uri = await writeTemporaryPdf(name, base64);
    assertUnlocked();
    if (!isWanted()) throw new Error('cancelled');
    onReady();
    return await (Platform.OS === 'ios' ? shareOnIos : shareOnAndroid)(uri, name);
  } catch (error) {
    discardPdf(name);
    throw error;
  }
}

export async function savePdf({ html, name }) {
  assertUnlocked();
  const folder = await Directory.pickDirectoryAsync();
  const base64 = await printWhileUnlocked(html);
  const file = folder.createFile(name, MIME_TYPE);
  try {
    await file.write(base64, { encoding: 'base64' });
    return 'saved';
  } catch (error) {
    // A cut-off PDF could be attached to the record by mistake.
    file.delete();
    throw error;
  }
}
