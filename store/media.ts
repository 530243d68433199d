import {
  createSelector,
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {MediaItem} from '../domain/media';

/** After `failed`, the library holds only the items saved since launch. */
export type LibraryStatus = 'loading' | 'loaded' | 'failed';

interface MediaState {
  status: LibraryStatus;
  /** In capture order, oldest first. */
  items: MediaItem[];
  idsWithoutThumbnail: string[];
}

const initialState: MediaState = {
  status: 'loading',
  items: [],
  idsWithoutThumbnail: [],
};

/**
 * Immer would create a proxy for each item that a reducer reads, and deep-freeze
 * the result. This passes the plain state, and a shallow freeze ends the traversal.
 */
const createPlainReducer =
  <Payload>(
    getChanges: (state: MediaState, payload: Payload) => Partial<MediaState>,
  ) =>
  (draft: MediaState, action: PayloadAction<Payload>) => {
    const state = original(draft) as MediaState;
    return freeze({...state, ...getChanges(state, action.payload)});
  };

const omitItems = (items: MediaItem[], ids: string[]) => {
  const omittedIds = new Set(ids);
  return items.filter(item => !omittedIds.has(item.id));
};

const selectItemsById = createSelector(
  [(state: MediaState) => state.items],
  items => {
    const itemsById = new Map<string, MediaItem>();
    items.forEach(item => itemsById.set(item.id, item));
    return itemsById;
  },
);

const selectThumbnailExclusions = createSelector(
  [(state: MediaState) => state.idsWithoutThumbnail],
  ids => new Set(ids),
);

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    setLibraryStatus: createPlainReducer((_state, status: LibraryStatus) => ({
      status,
    })),
    /** Replaces an item that has the same id. */
    addItems: createPlainReducer(
      (state, added: {items: MediaItem[]; idsWithoutThumbnail: string[]}) => ({
        items: omitItems(
          state.items,
          added.items.map(item => item.id),
        )
          .concat(added.items)
          .sort((a, b) => a.sequenceNumber - b.sequenceNumber),
        idsWithoutThumbnail: state.idsWithoutThumbnail.concat(
          added.idsWithoutThumbnail,
        ),
      }),
    ),
    /** Every other item keeps its identity. */
    updateItems: createPlainReducer(
      (state, update: {ids: string[]; changes: Partial<MediaItem>}) => {
        const ids = new Set(update.ids);
        return {
          items: state.items.map(item =>
            ids.has(item.id) ? {...item, ...update.changes} : item,
          ),
        };
      },
    ),
    removeItems: createPlainReducer((state, ids: string[]) => ({
      items: omitItems(state.items, ids),
    })),
    markThumbnailsRestored: createPlainReducer((state, ids: string[]) => ({
      idsWithoutThumbnail: state.idsWithoutThumbnail.filter(
        id => !ids.includes(id),
      ),
    })),
  },
  selectors: {
    selectLibraryStatus: state => state.status,
    selectMediaItems: state => state.items,
    selectMediaItem: (state, id: string) => selectItemsById(state).get(id),
    selectLatestItem: state => state.items[state.items.length - 1],
    selectHasThumbnail: (state, id: string) =>
      !selectThumbnailExclusions(state).has(id),
  },
});

export const {
  setLibraryStatus,
  addItems,
  updateItems,
  removeItems,
  markThumbnailsRestored,
} = mediaSlice.actions;
export const {
  selectLibraryStatus,
  selectMediaItems,
  selectMediaItem,
  selectLatestItem,
  selectHasThumbnail,
} = mediaSlice.selectors;
