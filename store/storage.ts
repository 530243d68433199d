import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import type {StorageLocation} from '../domain/media';
import type {StoredFile} from '../domain/storageRules';
import type {Volume} from '../services/fileStorage';

export interface StorageState {
  /** The mounted volumes at the last refresh. Empty before the first. */
  volumes: Volume[];
  /** The source images of saved photos. Those of unsaved jobs are not listed. */
  sourceImages: StoredFile[];
  /** The source image that is open in the Editor, which is neither expired nor evicted. */
  retainedSourceUri: string | null;
  /** Persisted, so that a removed card is announced once and not at every launch. */
  wasCardMounted: boolean;
  /** Persisted, so that a capture need not wait for the library to load. */
  lastSequenceNumber: number;
  /** Persisted, because Android reports a refused permission like one never requested. */
  hasRequestedDeviceGallery: boolean;
}

const initialState: StorageState = {
  volumes: [],
  sourceImages: [],
  retainedSourceUri: null,
  wasCardMounted: false,
  lastSequenceNumber: 0,
  hasRequestedDeviceGallery: false,
};

const findVolume = (volumes: Volume[], location: StorageLocation) =>
  volumes.find(volume => volume.location === location);

/** Reads through `current`, because Immer would create a proxy for each of thousands of files. */
const omitSourceImages = (draft: StorageState, uris: string[]) => {
  const omittedUris = new Set(uris);
  return current(draft).sourceImages.filter(file => !omittedUris.has(file.uri));
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    setVolumes: (state, {payload: volumes}: PayloadAction<Volume[]>) => {
      state.volumes = volumes;
      state.wasCardMounted = findVolume(volumes, 'sd') !== undefined;
    },
    addSourceImages: (state, {payload: files}: PayloadAction<StoredFile[]>) => {
      const uris = files.map(file => file.uri);
      state.sourceImages = omitSourceImages(state, uris).concat(files);
    },
    removeSourceImages: (state, {payload: uris}: PayloadAction<string[]>) => {
      state.sourceImages = omitSourceImages(state, uris);
    },
    setRetainedSourceUri: (state, {payload}: PayloadAction<string | null>) => {
      state.retainedSourceUri = payload;
    },
    raiseSequenceNumber: (state, {payload}: PayloadAction<number>) => {
      state.lastSequenceNumber = Math.max(state.lastSequenceNumber, payload);
    },
    markDeviceGalleryRequested: state => {
      state.hasRequestedDeviceGallery = true;
    },
  },
  selectors: {
    selectStorage: state => state,
    selectVolumes: state => state.volumes,
    selectVolume: (state, location: StorageLocation) =>
      findVolume(state.volumes, location),
    selectIsCardPresent: state => findVolume(state.volumes, 'sd') !== undefined,
    /** Android mounts a card at a path that contains its volume serial number. */
    selectMountedCardId: state =>
      findVolume(state.volumes, 'sd')?.rootPath ?? null,
    selectSourceImagesSizeBytes: state =>
      state.sourceImages.reduce((total, file) => total + file.sizeBytes, 0),
  },
});

export const {
  setVolumes,
  addSourceImages,
  removeSourceImages,
  setRetainedSourceUri,
  raiseSequenceNumber,
  markDeviceGalleryRequested,
} = storageSlice.actions;
export const {
  selectStorage,
  selectVolumes,
  selectVolume,
  selectIsCardPresent,
  selectMountedCardId,
  selectSourceImagesSizeBytes,
} = storageSlice.selectors;
