import { listMetrics } from '../db/customMetricRepository';
import { listMeasurementsOnDate } from '../db/measurementRepository';
import {
  createCustomMetric,
  logMeasurements,
  removeCustomMetric,
} from '../lib/numbers/measurements';
import { getMetricSummary, listChartPoints, listTableRows } from '../lib/numbers/series';
import { callOperation, callRepository, libraryApi, paginateQuery } from './libraryApi';

const TABLE_PAGE_SIZE = 40;

export const measurementEndpoints = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    listMetrics: build.query({ query: callRepository(listMetrics), providesTags: ['Metric'] }),
    listMeasurementsOnDate: build.query({
      query: callRepository(listMeasurementsOnDate),
      providesTags: ['Measurement'],
    }),
    getMetricSummary: build.query({
      query: callOperation(getMetricSummary),
      providesTags: ['Measurement'],
    }),
    listChartPoints: build.query({
      query: callOperation(listChartPoints),
      providesTags: ['Measurement'],
    }),
    listTableRows: build.infiniteQuery({
      ...paginateQuery(callOperation(listTableRows), TABLE_PAGE_SIZE),
      providesTags: ['Measurement'],
    }),
    logMeasurements: build.mutation({
      query: callOperation(logMeasurements),
      invalidatesTags: ['Measurement'],
    }),
    createCustomMetric: build.mutation({
      query: callOperation(createCustomMetric),
      invalidatesTags: ['Metric'],
    }),
    removeCustomMetric: build.mutation({
      query: callOperation(removeCustomMetric),
      invalidatesTags: ['Metric', 'Measurement'],
    }),
  }),
});

export const {
  useListMetricsQuery,
  useListMeasurementsOnDateQuery,
  useGetMetricSummaryQuery,
  useListChartPointsQuery,
  useListTableRowsInfiniteQuery,
  useLogMeasurementsMutation,
  useCreateCustomMetricMutation,
  useRemoveCustomMetricMutation,
} = measurementEndpoints;
