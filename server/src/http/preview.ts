import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {previewDir} from '../paths';

export const PAGE_HEADERS = {
  'content-security-policy': [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "font-src 'self' data:",
    "frame-ancestors 'self'",
    "base-uri 'none'",
    "form-action 'self'",
  ].join('; '),
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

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
