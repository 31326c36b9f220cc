import { getRandomValues } from 'expo-crypto';
import { Platform, Share } from 'react-native';
import { v4 } from 'uuid';
import { connectTo } from '../api/http';
import { copy } from './clipboard';
import type { Device } from './device';
import { display } from './display';
import { chooseFile, eraseSavedFiles, saveFile } from './files';
import { notifier } from './notifier';
import { phoneCalendar } from './phoneCalendar';
import { photos } from './photos';
import { watchPresence } from './presence';
import { printer } from './printer';
import { region } from './region';
import { defaultServer } from './serverAddress';
import { claimCache, secret, store } from './storage';

const canShare = Platform.OS !== 'web' || 'share' in navigator;

export const thisDevice: Device = {
  store,
  secret,
  claimCache,
  clock: {
    now: () => Date.now(),
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
  },
  defaultServer: defaultServer(),
  connect: connectTo,
  // `randomUUID` is missing in a browser on plain HTTP.
  newKey: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
  watchPresence,
  region,
  copy,
  // A browser rejects when the person closes its sheet.
  shareText: canShare ? (message) => Share.share({ message }).catch(() => undefined) : undefined,
  notifier,
  phoneCalendar,
  printer,
  photos,
  display,
  chooseFile,
  saveFile,
  eraseSavedFiles,
};
