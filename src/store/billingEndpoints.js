import { callOperation, libraryApi } from './libraryApi';

export const { useGetProductQuery } = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getProduct: build.query({
      query: callOperation(({ billing }) => billing.getProduct()),
      keepUnusedDataFor: 0,
    }),
  }),
});
