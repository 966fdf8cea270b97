import {
  findInitialPair,
  getComparison,
  listShortcuts,
  setManualTransform,
} from '../lib/compare/comparison';
import { loadLandmarks } from '../lib/library/landmarks';
import { callOperation, CHECK_IN_TAGS, libraryApi } from './libraryApi';

export const {
  useFindInitialPairQuery,
  useGetComparisonQuery,
  useListShortcutsQuery,
  useGetLandmarksQuery,
  useSetManualTransformMutation,
} = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    findInitialPair: build.query({
      query: callOperation(findInitialPair),
      providesTags: CHECK_IN_TAGS,
    }),
    getComparison: build.query({
      query: callOperation(getComparison),
      providesTags: [...CHECK_IN_TAGS, 'Alignment'],
    }),
    listShortcuts: build.query({
      query: callOperation(listShortcuts),
      providesTags: CHECK_IN_TAGS,
    }),
    getLandmarks: build.query({ query: callOperation(loadLandmarks) }),
    setManualTransform: build.mutation({
      query: callOperation(setManualTransform),
      invalidatesTags: ['Alignment'],
    }),
  }),
});
