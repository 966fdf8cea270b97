import { listPoses } from '../db/poseRepository';
import { getPlan } from '../db/sessionPlanRepository';
import { findOrCreatePose, updatePlan } from '../lib/shows/plans';
import { callOperation, callRepository, libraryApi } from './libraryApi';

export const planEndpoints = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getPlan: build.query({ query: callRepository(getPlan), providesTags: ['Plan'] }),
    listPoses: build.query({ query: callRepository(listPoses), providesTags: ['Pose'] }),
    findOrCreatePose: build.mutation({
      query: callOperation(findOrCreatePose),
      invalidatesTags: ['Pose'],
    }),
    updatePlan: build.mutation({
      query: callOperation(updatePlan),
      // The cache is updated optimistically, and is read again only after a failure.
      invalidatesTags: (_result, error) => (error ? ['Plan'] : []),
      onQueryStarted({ showId, changes }, { dispatch }) {
        dispatch(
          libraryApi.util.updateQueryData('getPlan', showId, (plan) =>
            Object.assign(plan, changes),
          ),
        );
      },
    }),
  }),
});

export const {
  useGetPlanQuery,
  useListPosesQuery,
  useFindOrCreatePoseMutation,
  useUpdatePlanMutation,
} = planEndpoints;
