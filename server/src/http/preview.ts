import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {previewDir} from '../paths';
import {PAGE_HEADERS} from './pageHeaders';

/** The app's screens, built for a browser. */
export async function servePreview(http: FastifyInstance): Promise<void> {
  await http.register(fastifyStatic, {
    root: previewDir,
    setHeaders(response) {
      for (const [name, value] of Object.entries(PAGE_HEADERS))
        response.setHeader(name, value);
    },
  });
}
