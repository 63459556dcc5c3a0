import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

/** The real server in a process of its own, as `npm run server` starts it. */
export async function spawnShareServer(settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/index.ts'], {
    env: { ...process.env, NODE_ENV: 'test', HOST: 'localhost', PUBLIC_URL: '', PORT: 0, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let errors = '';
  child.stderr.on('data', (chunk) => (errors += chunk));
  const closed = once(child, 'close');
  const [greeting] = await Promise.race([once(child.stdout, 'data'), closed]);
  const [url] = /http:\S+/.exec(greeting) ?? [];
  if (!url) throw new Error(errors);
  return {
    url,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
    },
  };
}

export const postJson = (url, body, headers = {}) =>
  fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });

export async function untilHealthy({ url }) {
  const signal = AbortSignal.timeout(20_000);
  while (!(await fetch(`${url}/health`, { signal })).ok) await delay(50);
}
