import { createSerialTask } from './createSerialTask';

test('calls during a run share one further run', async () => {
  const events: string[] = [];
  const runTask = createSerialTask(async () => {
    events.push('start');
    if (events.length === 1) for (let count = 0; count < 3; count++) void runTask();
    await Promise.resolve();
    events.push('end');
  });
  await runTask();
  await runTask();
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
