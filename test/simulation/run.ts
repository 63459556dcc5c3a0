// npm run simulate -- [--classes 10000] [--from 1]
import { parseArgs } from 'node:util';
import { simulateClass } from './simulateClass';

async function run() {
  const { values } = parseArgs({
    options: { classes: { type: 'string', default: '10000' }, from: { type: 'string', default: '1' } },
  });
  const totals = {};
  let failures = 0;
  for (let seed = Number(values.from); seed < Number(values.from) + Number(values.classes); seed++) {
    try {
      for (const { kind } of await simulateClass(seed)) totals[kind] = (totals[kind] ?? 0) + 1;
    } catch (error) {
      failures++;
      console.error(error.message);
    }
  }
  console.table(totals);
  console.log(`${values.classes} classes, ${failures} failed`);
  process.exitCode = failures > 0 ? 1 : 0;
}

void run();
