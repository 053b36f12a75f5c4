import { Share } from 'react-native';

import { appState } from './appState';
import { disk } from './asyncStorage';
import { backButton } from './backButton';
import { decryption } from './crypto';
import { files } from './files';
import { interruptions } from './interruptions';
import { owner } from './owner';
import { region } from './region';
import { display } from './screen';
import { keychain } from './secureStore';
import { reactNativeShare, shareSheet } from './shareSheet';
import { encryptStore } from '../support/encryption';

/** A phone with nothing on it. */
export function resetPhone() {
  for (const part of [
    appState,
    backButton,
    decryption,
    disk,
    display,
    files,
    interruptions,
    keychain,
    owner,
    shareSheet,
  ])
    part.reset();
  region.code = 'US';
  Share.share = reactNativeShare;
}

export function installStore({ key, values }) {
  disk.values = new Map(Object.entries(values));
  keychain.items.set('records-key', key);
}

export const installRecords = (records) => installStore(encryptStore(records));

export const storedKey = () => Buffer.from(keychain.items.get('records-key'), 'base64');
