import {commonRefusals} from '@vms/core/api/refusals';
import {Refusal} from '../http/refusal';

const MAX_BATCH_SIZE = 256;
const MAX_BATCHES_IN_FLIGHT = 2;
const MAX_WAITING = 10_000;

interface Waiter<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Lets callers that are waiting at the same moment share one trip to the
 * database. There is no timer, so a lone caller is a batch of one. `run`
 * answers each input in order, with an Error for those that fail alone.
 */
export function batched<Input, Output>(
  run: (inputs: Input[]) => Promise<(Output | Error)[]>,
): (input: Input) => Promise<Output> {
  const waiting: Waiter<Input, Output>[] = [];
  let inFlight = 0;
  let isScheduled = false;

  function schedule(): void {
    if (
      isScheduled ||
      inFlight >= MAX_BATCHES_IN_FLIGHT ||
      waiting.length === 0
    )
      return;
    isScheduled = true;
    setImmediate(() => void runBatch());
  }

  async function runBatch(): Promise<void> {
    const batch = waiting.splice(0, MAX_BATCH_SIZE);
    isScheduled = false;
    inFlight += 1;
    schedule();
    try {
      const outputs = await run(batch.map(waiter => waiter.input));
      batch.forEach((waiter, index) => {
        const output = outputs[index] as Output | Error;
        if (output instanceof Error) waiter.reject(output);
        else waiter.resolve(output);
      });
    } catch (error) {
      for (const waiter of batch) waiter.reject(error);
    }
    inFlight -= 1;
    schedule();
  }

  return input =>
    new Promise((resolve, reject) => {
      if (waiting.length >= MAX_WAITING)
        throw new Refusal(commonRefusals.unavailable);
      waiting.push({input, resolve, reject});
      schedule();
    });
}
