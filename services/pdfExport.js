// Each export resolves to 'sent', 'saved' or 'handedOver' (the outcome cannot be seen),
// and rejects if it fails or is cancelled.
import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { withSystemDialog } from './systemDialog';
import { createPdf, discardPdf, discardPdfAfterGrace } from './temporaryPdfs';

const MIME_TYPE = 'application/pdf';

// expo-sharing cannot see a cancel; React Native's Share can, but sends files on iOS only.
async function shareOnIos(file) {
  // Share never answers if a target is picked and then cancelled.
  discardPdfAfterGrace(file);
  try {
    const { action } = await Share.share({ url: file.uri });
    if (action !== Share.sharedAction) throw new Error('share dismissed');
    return 'sent';
  } finally {
    discardPdf(file);
  }
}

async function shareOnAndroid(file) {
  try {
    await withSystemDialog(() => shareAsync(file.uri, { mimeType: MIME_TYPE }));
  } catch (error) {
    discardPdf(file);
    throw error;
  }
  // Mail apps read the file after the share sheet has closed.
  discardPdfAfterGrace(file);
  return 'handedOver';
}

/** `onReady` runs once the PDF exists, so that no screen waits on the share sheet's answer. */
export async function sharePdf({ html, name, onReady }) {
  const file = await createPdf(html, name);
  onReady();
  return Platform.OS === 'ios' ? shareOnIos(file) : shareOnAndroid(file);
}

export async function savePdf({ html, name }) {
  const folder = await withSystemDialog(() => Directory.pickDirectoryAsync());
  const file = await createPdf(html, name);
  let copy;
  try {
    const bytes = await file.bytes();
    copy = folder.createFile(name, MIME_TYPE);
    copy.write(bytes);
    return 'saved';
  } catch (error) {
    // A cut-off PDF could be attached to the record by mistake.
    copy?.delete();
    throw error;
  } finally {
    discardPdf(file);
  }
}
