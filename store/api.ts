import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query"

/** The query cache. services/ injects one endpoint for each subscription. */
export const api = createApi({ baseQuery: fakeBaseQuery(), keepUnusedDataFor: 30, endpoints: () => ({}) })
