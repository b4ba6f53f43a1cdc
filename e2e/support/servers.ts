import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import express from 'express';

/** The real stand-in, as `npm run dev` starts it, on a free port. */
export async function startStandIn(env = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/backend/main.ts'], {
    env: { ...process.env, STAND_IN_PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [greeting] = await once(child.stdout, 'data');
  const [url] = /http:\/\/[\d.:]+/.exec(String(greeting));

  async function call(method, route, body?) {
    const reply = await fetch(`${url}/controls/${route}`, {
      method,
      headers: { 'Content-Type': 'application/json', Connection: 'close' },
      body: JSON.stringify(body),
    });
    if (!reply.ok) throw new Error(await reply.text());
    return reply.json();
  }

  return {
    url,
    set: (controls) => call('PATCH', 'state', controls),
    state: () => call('GET', 'state'),
    reset: () => call('DELETE', 'state'),
    runModels: () => call('POST', 'model-run'),
    setClock: (instant) => call('PATCH', 'state', { clockOffsetMs: instant - Date.now() }),
    stop: () => child.kill(),
  };
}

/** Serves a web export as a static host would, with every route falling back to the app. */
export async function serveExport(folder) {
  const root = path.resolve(folder);
  const server = express()
    .disable('x-powered-by')
    .use(express.static(root), (_, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
