import type {FastifyReply} from 'fastify';
import {PAGE_HEADERS} from '../http/pageHeaders';

/** A small page for the phone's browser. `title` and `content` are HTML, never a user's text. */
export function sendPage(
  reply: FastifyReply,
  title: string,
  content: string,
): FastifyReply {
  return reply
    .headers({...PAGE_HEADERS, 'cache-control': 'no-store'})
    .type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>
  :root { color-scheme: light dark; }
  body { font: 16px/1.4 system-ui; max-width: 420px; margin: auto; padding: 24px;
    background: light-dark(#fff, #0b1320); color: light-dark(#111827, #fff); }
  button { display: block; width: 100%; margin: 12px 0; padding: 16px; font: inherit; text-align: left;
    color: inherit; background: light-dark(#fff, #1a2438); cursor: pointer;
    border: 1px solid light-dark(#6b7280, #94a3b8); border-radius: 16px; }
  b { display: block; text-transform: capitalize; color: light-dark(#2563eb, #60a5fa); }
</style>
<main><h1>${title}</h1>${content}</main>
</html>`);
}
