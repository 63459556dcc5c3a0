import { readSettings } from './settings';
import { startServer } from './start';

// A connection refused on several addresses has a code and no message.
const log = (error: NodeJS.ErrnoException) => console.error(error.message || error.code);

async function run() {
  const { url, stop } = await startServer(readSettings(process.env), log);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
  console.log(`The share server is listening on ${url}`);
}

run().catch((error) => {
  console.error('The share server could not start.');
  log(error);
  process.exitCode = 1;
});
