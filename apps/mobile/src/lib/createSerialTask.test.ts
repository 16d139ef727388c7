import { createSerialTask } from './createSerialTask';

test('calls during a run share one further run', async () => {
  const events: string[] = [];
  const furtherRuns: Promise<void>[] = [];
  const runTask = createSerialTask(async () => {
    events.push('start');
    if (events.length === 1) furtherRuns.push(runTask(), runTask(), runTask());
    await Promise.resolve();
    events.push('end');
  });
  await runTask();
  await Promise.all(furtherRuns);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
