import type {Access, Endpoint} from '@vms/core/api/endpoint';
import {commonRefusals} from '@vms/core/api/refusals';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {Caller} from '../accounts/sessions';
import {inputReaderFor, type Input} from './input';
import {Refusal} from './refusal';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

export interface Call<Body, Query, Params, Who extends Access> extends Input<
  Body,
  Query,
  Params
> {
  caller: Who extends 'public' ? null : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Every update changes only the fields that it is sent, so the two mean the same. */
const UPDATE_METHODS: Endpoint['method'][] = ['PUT', 'PATCH'];

/** Serves core's endpoints. A handler runs only after sign-in, role and input have been checked. */
export class Router {
  readonly endpoints: Endpoint[] = [];

  constructor(
    readonly http: FastifyInstance,
    private readonly findCaller: (token: string) => Promise<Caller | null>,
  ) {
    http.decorateRequest('caller', null);
  }

  on<Reply, Body, Query, Params, Who extends Access>(
    endpoint: Endpoint<Reply, Body, Query, Params, Who>,
    handle: (call: Call<Body, Query, Params, Who>) => Promise<NoInfer<Reply>>,
  ): void {
    const {method, access, produces} = endpoint;
    const readInput = inputReaderFor(endpoint);
    this.endpoints.push(endpoint);
    this.http.route({
      method: UPDATE_METHODS.includes(method) ? UPDATE_METHODS : method,
      url: endpoint.path,
      bodyLimit: endpoint.maxBodyBytes,
      config: {endpoint},
      // Before the body is read, so that a stranger cannot make us parse one.
      onRequest:
        access === 'public'
          ? undefined
          : request => this.admit(request, access),
      handler: async (request, reply) => {
        const caller = request.caller as Call<
          Body,
          Query,
          Params,
          Who
        >['caller'];
        const result = await handle({
          ...readInput(request),
          caller,
          request,
          reply,
        });
        reply.header('cache-control', 'no-store');
        if (produces)
          reply.type(produces).header('x-content-type-options', 'nosniff');
        return result;
      },
    });
  }

  private async admit(request: FastifyRequest, access: Access): Promise<void> {
    const token = /^Bearer +(\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    const caller = token ? await this.findCaller(token) : null;
    if (!caller) throw new Refusal(commonRefusals.unauthorized);
    if (access !== 'account' && access !== caller.role)
      throw new Refusal(commonRefusals.wrong_role);
    request.caller = caller;
  }
}
