import { listKeepers, listKeeperSlots } from '../db/keeperQueries';
import { setKeeper } from '../db/photoRepository';
import { saveDrafts } from '../lib/import/photoImport';
import { removePhoto } from '../lib/library/deletion';
import {
  callOperation,
  callRepository,
  CHECK_IN_TAGS,
  libraryApi,
  paginateQuery,
} from './libraryApi';

const KEEPER_PAGE_SIZE = 30;

export const photoEndpoints = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    listKeepers: build.infiniteQuery({
      ...paginateQuery(callRepository(listKeepers), KEEPER_PAGE_SIZE),
      providesTags: CHECK_IN_TAGS,
    }),
    listKeeperSlots: build.query({
      query: callRepository(listKeeperSlots),
      providesTags: ['CheckIn', 'Photo'],
    }),
    setKeeper: build.mutation({ query: callRepository(setKeeper), invalidatesTags: ['Photo'] }),
    saveDrafts: build.mutation({
      query: callOperation(saveDrafts),
      invalidatesTags: ['CheckIn', 'Photo'],
    }),
    removePhoto: build.mutation({ query: callOperation(removePhoto), invalidatesTags: ['Photo'] }),
  }),
});

export const {
  useListKeepersInfiniteQuery,
  useListKeeperSlotsQuery,
  useSetKeeperMutation,
  useSaveDraftsMutation,
  useRemovePhotoMutation,
} = photoEndpoints;
