import type { InferenceEngine } from './detection/inferenceEngine';
import type { Repositories } from './storage/types';

/** Private files. Every `path` is relative to the document directory. */
export type FileStore = {
  /** Rejects, leaving no partial file, when storage is low or the copy fails. */
  copyIn: (sourceUri: string, path: string) => Promise<void>;
  /** Rejects, leaving no partial file, when storage is low or the write fails. */
  writeBase64: (path: string, base64: string) => Promise<void>;
  exists: (path: string) => Promise<boolean>;
  /** Resolves when the file does not exist. */
  remove: (path: string) => Promise<void>;
  /** Lists the paths of the files in `directory`; none if it does not exist. */
  list: (directory: string) => Promise<string[]>;
  /** A URI that both Skia and React Native's `Image` can load. */
  getUri: (path: string) => string;
};

export type PhotoSource = 'camera' | 'library';

export type PickResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' | 'denied' | 'unavailable' | 'failed' };

export type PhotoPicker = {
  /** Requests the camera permission if needed. A picked `uri` is temporary. */
  pickPhoto: (source: PhotoSource) => Promise<PickResult>;
  removeTemporaryFiles: () => Promise<void>;
};

export type HapticEffect = 'added' | 'removed' | 'refused';

export type Haptics = { playEffect: (effect: HapticEffect) => void };

export type SystemSettings = { openSettings: () => Promise<void> };

/** Android's back button. */
export type BackButton = {
  /** Sends presses to `handler` until the returned function is called. */
  interceptPresses: (handler: () => void) => () => void;
};

export type ExportFile = {
  /** A file name without a directory. */
  name: string;
  mimeType: string;
  content: string;
  encoding: 'base64' | 'utf8';
};

export type ShareSheet = {
  /**
   * Writes `files` to the cache directory and opens the system share sheet.
   * Resolves on dismissal too; rejects when a write fails.
   */
  shareFiles: (files: ExportFile[]) => Promise<void>;
  /** Removes the files that `shareFiles` wrote earlier. */
  removeExports: () => Promise<void>;
};

/** Everything that the app needs from its platform. */
export type Services = Repositories & {
  fileStore: FileStore;
  photoPicker: PhotoPicker;
  haptics: Haptics;
  systemSettings: SystemSettings;
  backButton: BackButton;
  shareSheet: ShareSheet;
  inferenceEngine: InferenceEngine;
};
