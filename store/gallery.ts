import {
  createSelector,
  createSlice,
  freeze,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  filterItems,
  type GalleryFilter,
  type GallerySort,
  matchesFilter,
  sortItems,
} from '../domain/gallery';
import {createGalleryRows} from '../domain/galleryRows';
import {selectMediaItem, selectMediaItems} from './media';
import type {AppThunk} from './thunk';

interface GalleryState {
  filter: GalleryFilter;
  sort: GallerySort;
  /** Null outside multi-select. */
  selectedIds: string[] | null;
  /** The item that the Viewer shows, and that the Gallery scrolls to. */
  currentItemId: string | null;
}

const initialState: GalleryState = {
  filter: 'all',
  sort: 'newest',
  selectedIds: null,
  currentItemId: null,
};

export const gallerySlice = createSlice({
  name: 'gallery',
  initialState,
  reducers: {
    setFilter: (state, {payload}: PayloadAction<GalleryFilter>) => {
      state.filter = payload;
      state.currentItemId = null;
    },
    setSort: (state, {payload}: PayloadAction<GallerySort>) => {
      state.sort = payload;
      state.currentItemId = null;
    },
    setSelectedIds: (state, {payload}: PayloadAction<string[]>) => {
      // Immer does not traverse an array that is already frozen.
      state.selectedIds = freeze(payload);
    },
    endSelection: state => {
      state.selectedIds = null;
    },
    setCurrentItemId: (state, {payload}: PayloadAction<string>) => {
      state.currentItemId = payload;
    },
    /** Keeps the sort. A kept filter could hide the next capture. */
    resetGallery: state => ({...initialState, sort: state.sort}),
  },
  selectors: {
    selectFilter: state => state.filter,
    selectSort: state => state.sort,
    selectIsSelecting: state => state.selectedIds !== null,
    selectSelectedIds: createSelector(
      [(state: GalleryState) => state.selectedIds],
      ids => new Set(ids),
    ),
    selectCurrentItemId: state => state.currentItemId,
  },
});

export const {
  setFilter,
  setSort,
  setSelectedIds,
  endSelection,
  setCurrentItemId,
  resetGallery,
} = gallerySlice.actions;
export const {
  selectFilter,
  selectSort,
  selectIsSelecting,
  selectSelectedIds,
  selectCurrentItemId,
} = gallerySlice.selectors;

const selectSortedItems = createSelector(
  [selectMediaItems, selectSort],
  sortItems,
);

/** The filtered and sorted items: the order of the grid, the pager and the filmstrip. */
export const selectGalleryItems = createSelector(
  [selectSortedItems, selectFilter],
  filterItems,
);

export const selectGalleryRows = createSelector(
  [selectGalleryItems, selectSort],
  createGalleryRows,
);

/** Omits the items that the filter hides, so a batch action affects only what the user sees. */
export const selectSelectedItems = createSelector(
  [selectGalleryItems, selectSelectedIds],
  (items, selectedIds) => items.filter(item => selectedIds.has(item.id)),
);

/** Starts multi-select if necessary. */
export const toggleSelection =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const ids = getState().gallery.selectedIds ?? [];
    dispatch(
      setSelectedIds(
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
    );
  };

export const addAllToSelection = (): AppThunk => (dispatch, getState) => {
  dispatch(setSelectedIds(selectGalleryItems(getState()).map(({id}) => id)));
};

/** Makes the item current, ends multi-select, and clears a filter that hides the item. */
export const revealItem =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const item = selectMediaItem(getState(), id);
    if (item && !matchesFilter(item, selectFilter(getState()))) {
      dispatch(setFilter('all'));
    }
    dispatch(endSelection());
    dispatch(setCurrentItemId(id));
  };
