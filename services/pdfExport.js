// Each export resolves to 'sent', 'saved' or 'handedOver' (the outcome cannot be seen),
// and rejects if it fails, is cancelled or meets the lock.
import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { isLockedOrDue, LockedError, LOCK_AFTER_SYSTEM_DIALOG, withSystemDialog } from './appLock';
import {
  discardPdf,
  GRACE_PERIOD,
  isPdfKept,
  keepPdf,
  printPdf,
  writeTemporaryPdf,
} from './temporaryPdfs';

const MIME_TYPE = 'application/pdf';

// A picker stands above the lock and can answer hours later, and printing takes time too.
async function printWhileUnlocked(html) {
  if (isLockedOrDue()) throw new LockedError();
  const base64 = await printPdf(html);
  if (isLockedOrDue()) throw new LockedError();
  return base64;
}

// expo-sharing cannot see a cancel; React Native's Share can, but sends files on iOS only.
async function shareOnIos(uri, name) {
  // Share never answers if a target is picked and then cancelled.
  keepPdf(name, GRACE_PERIOD);
  const { action } = await Share.share({ url: uri });
  if (action !== Share.sharedAction) throw new Error('share dismissed');
  // Locking takes the file from an open sheet, so this cannot count as an export.
  if (isLockedOrDue()) throw new LockedError();
  if (!isPdfKept(name)) throw new Error('file removed');
  discardPdf(name);
  return 'sent';
}

async function shareOnAndroid(uri, name) {
  keepPdf(name, LOCK_AFTER_SYSTEM_DIALOG);
  await withSystemDialog(() => shareAsync(uri, { mimeType: MIME_TYPE }));
  if (!isPdfKept(name)) throw new LockedError();
  // Mail apps read the file after the share sheet has closed.
  keepPdf(name, GRACE_PERIOD, { isShared: true });
  return 'handedOver';
}

/** `onReady` runs once the PDF exists, so that no screen waits on the share sheet's answer. */
export async function sharePdf({ html, name, onReady }) {
  const base64 = await printWhileUnlocked(html);
  try {
    const uri = writeTemporaryPdf(name, base64);
    onReady();
    return await (Platform.OS === 'ios' ? shareOnIos : shareOnAndroid)(uri, name);
  } catch (error) {
    discardPdf(name);
    throw error;
  }
}

export async function savePdf({ html, name }) {
  const folder = await withSystemDialog(() => Directory.pickDirectoryAsync());
  const base64 = await printWhileUnlocked(html);
  const file = folder.createFile(name, MIME_TYPE);
  try {
    file.write(base64, { encoding: 'base64' });
    return 'saved';
  } catch (error) {
    // A cut-off PDF could be attached to the record by mistake.
    file.delete();
    throw error;
  }
}
