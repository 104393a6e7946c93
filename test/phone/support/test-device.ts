import { createElement, useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';
import { createAlarm, type AlarmSound } from '../../../app/src/device/alarm';
import type { BiometricResult } from '../../../app/src/device/biometrics';
import type { CapturedImage, ViewfinderProps } from '../../../app/src/device/camera';
import type { Device } from '../../../app/src/device/device';
import type { PageFrameProps } from '../../../app/src/device/embedded-pages';
import { AdjustableClock } from '../../support/clock';
import { openNodeSocket } from '../../support/headless-app';
import {
  createMemoryCredentialStorage,
  createMemoryPreferences,
  MemoryDatabases,
} from '../../support/memory-storage';

const capturedImage: CapturedImage = {
  width: 4000,
  height: 3000,
  encodeJpeg: async () => Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
  release() {},
};

function Viewfinder({ onReady }: ViewfinderProps) {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady({ hasTorch: true, captureImage: async () => capturedImage }), []);
  return null;
}

function Frame({ title }: PageFrameProps) {
  return createElement(View, { 'aria-label': title });
}

function rejectUnexpectedCall(): never {
  throw new Error('The test device does not implement this capability');
}

/** `hardware` is what a test reads from the phone, or sets on it. */
export function createTestDevice(serverUrl: string) {
  const hardware = {
    playingSound: undefined as AlarmSound | undefined,
    biometricResult: 'verified' as BiometricResult,
  };
  const device = {
    description: { kind: 'phone', name: Platform.OS },
    languageTags: ['en'],
    hasAddressBar: false,
    clock: new AdjustableClock(),
    network: { serverUrl, openSocket: openNodeSocket, subscribeToChanges: () => () => {} },
    preferences: createMemoryPreferences(),
    credentialStorage: createMemoryCredentialStorage(),
    databases: new MemoryDatabases(),
    openSettings: rejectUnexpectedCall,
    crashReporter: { reportError: (error) => console.error(error) },
    camera: { Viewfinder },
    filePicker: { pickFiles: rejectUnexpectedCall },
    fileSharing: { openFile: rejectUnexpectedCall, shareTextFile: rejectUnexpectedCall },
    biometrics: {
      isAvailable: async () => true,
      createKey: async () => true,
      verifyKey: async () => hardware.biometricResult,
    },
    screenPrivacy: {},
    notifications: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      scheduleReminder() {},
      cancelReminder() {},
      subscribeToTaps: () => () => {},
      push: { register: () => () => {}, unregister() {} },
    },
    alarm: createAlarm((sound) => (hardware.playingSound = sound)),
    audio: { startRecording: rejectUnexpectedCall, startPlayback: rejectUnexpectedCall },
    dictation: { isAvailable: async () => true, recognizeSpeech: rejectUnexpectedCall },
    embeddedPages: { Frame },
  } satisfies Device;
  return { device, hardware };
}
