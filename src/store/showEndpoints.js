import { getActiveShow, listShows } from '../db/showRepository';
import { removeShow } from '../lib/library/deletion';
import { activateShow, createShow, editShow, setShowArchived } from '../lib/shows/shows';
import { getShowSummary } from '../lib/shows/showSummary';
import { callOperation, callRepository, CHECK_IN_TAGS, libraryApi } from './libraryApi';

export const showEndpoints = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getActiveShow: build.query({ query: callRepository(getActiveShow), providesTags: ['Show'] }),
    listShows: build.query({ query: callRepository(listShows), providesTags: ['Show'] }),
    getShowSummary: build.query({
      query: callOperation(getShowSummary),
      providesTags: CHECK_IN_TAGS,
    }),
    createShow: build.mutation({ query: callOperation(createShow), invalidatesTags: ['Show'] }),
    editShow: build.mutation({ query: callOperation(editShow), invalidatesTags: ['Show', 'Plan'] }),
    activateShow: build.mutation({ query: callOperation(activateShow), invalidatesTags: ['Show'] }),
    setShowArchived: build.mutation({
      query: callOperation(setShowArchived),
      invalidatesTags: ['Show'],
    }),
    removeShow: build.mutation({
      query: callOperation(removeShow),
      invalidatesTags: CHECK_IN_TAGS,
    }),
  }),
});

export const {
  useGetActiveShowQuery,
  useListShowsQuery,
  useGetShowSummaryQuery,
  useCreateShowMutation,
  useEditShowMutation,
  useActivateShowMutation,
  useSetShowArchivedMutation,
  useRemoveShowMutation,
} = showEndpoints;
