import {
  createApi,
  type ApiEndpointMutation,
  type ApiEndpointQuery,
  type BaseQueryFn,
  type EndpointDefinitions,
  type MutationDefinition,
  type QueryDefinition,
  type TypedUseInfiniteQuery,
  type TypedUseLazyQuery,
  type TypedUseMutation,
  type TypedUseQuery,
} from '@reduxjs/toolkit/query/react';
import type {Endpoint} from '@vms/core/api/endpoint';
import type {Page} from '@vms/core/api/page';
import type {ApiError} from './apiError';
import {send, type AnyArgs, type CallArgs} from './http';

type BaseQuery = BaseQueryFn<
  {route: Endpoint; args?: AnyArgs},
  unknown,
  ApiError
>;

const baseQuery: BaseQuery = ({route, args}, {signal}) =>
  send(route, args, signal).then(
    data => ({data}),
    (error: ApiError) => ({error}),
  );

export const api = createApi({
  baseQuery,
  tagTypes: [] as string[],
  refetchOnReconnect: true,
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

type DefinedQuery<Reply, Args> = ApiEndpointQuery<
  QueryDefinition<Args, BaseQuery, string, Reply, 'api'>,
  EndpointDefinitions
> & {
  useQuery: TypedUseQuery<Reply, Args, BaseQuery>;
  useLazyQuery: TypedUseLazyQuery<Reply, Args, BaseQuery>;
};

interface DefinedPagedQuery<Item, Args> {
  useInfiniteQuery: TypedUseInfiniteQuery<Page<Item>, Args, string, BaseQuery>;
}

type DefinedMutation<Reply, Args> = ApiEndpointMutation<
  MutationDefinition<Args, BaseQuery, string, Reply, 'api'>,
  EndpointDefinitions
> & {
  useMutation: TypedUseMutation<Reply, Args, BaseQuery>;
};

type Builder = Parameters<
  Parameters<typeof api.injectEndpoints>[0]['endpoints']
>[0];

// The name is only known at run time, so the caller states the type.
function inject<Defined>(
  name: string,
  tags: string[],
  define: (build: Builder) => EndpointDefinitions[string],
): Defined {
  return api.enhanceEndpoints({addTagTypes: tags}).injectEndpoints({
    overrideExisting: true,
    endpoints: build => ({[name]: define(build)}),
  }).endpoints[name] as Defined;
}

/** A cached read, fetched again when one of its tags is invalidated. */
export function defineQuery<Reply, Body, Query, Params>(
  route: Endpoint<Reply, Body, Query, Params>,
  tags: string[] = [],
): DefinedQuery<Reply, CallArgs<Body, Query, Params>> {
  return inject(`${route.method} ${route.path}`, tags, build =>
    build.query({
      query: (args?: AnyArgs) => ({route, args}),
      providesTags: tags,
    }),
  );
}

/** A list that follows `next_cursor`. Hand its hook's result to `PagedList`. */
export function definePagedQuery<Item, Body, Query, Params>(
  route: Endpoint<Page<Item>, Body, Query, Params>,
  tags: string[] = [],
): DefinedPagedQuery<Item, CallArgs<Body, Query, Params>> {
  return inject(`pages of ${route.path}`, tags, build =>
    build.infiniteQuery<Page<Item>, AnyArgs | undefined, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page.next_cursor,
        // A refresh costs one request however far the list was scrolled.
        refetchCachedPages: false,
      },
      query: ({queryArg, pageParam}) => ({
        route,
        args: {
          ...queryArg,
          query: {...queryArg?.query, cursor: pageParam || undefined},
        },
      }),
      providesTags: tags,
    }),
  );
}

/** A write. Queries with these tags are fetched again after it, whatever its outcome. */
export function defineMutation<Reply, Body, Query, Params>(
  route: Endpoint<Reply, Body, Query, Params>,
  invalidates: string[] = [],
): DefinedMutation<Reply, CallArgs<Body, Query, Params>> {
  return inject(`${route.method} ${route.path}`, invalidates, build =>
    build.mutation({
      query: (args?: AnyArgs) => ({route, args}),
      invalidatesTags: invalidates,
    }),
  );
}
