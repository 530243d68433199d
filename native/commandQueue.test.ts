import {COMMAND_TIMEOUT_MS, createCommandQueue} from './commandQueue';

const enqueueAfter = firstCommand => {
  const enqueueCommand = createCommandQueue();
  const secondCommand = jest.fn(async () => {});
  enqueueCommand(firstCommand);
  enqueueCommand(secondCommand);
  return secondCommand;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('commandQueue', () => {
  it('starts a command synchronously when idle', () => {
    const command = jest.fn(async () => {});

    createCommandQueue()(command);

    expect(command).toHaveBeenCalled();
  });

  it('defers a command during a transition', async () => {
    const secondCommand = enqueueAfter(() => new Promise(() => {}));

    await jest.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS - 1);

    expect(secondCommand).not.toHaveBeenCalled();
  });

  it('continues after a command rejects', async () => {
    const secondCommand = enqueueAfter(() => Promise.reject(new Error()));

    await jest.advanceTimersByTimeAsync(0);

    expect(secondCommand).toHaveBeenCalled();
  });

  it('continues after a command times out', async () => {
    const secondCommand = enqueueAfter(() => new Promise(() => {}));

    await jest.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS);

    expect(secondCommand).toHaveBeenCalled();
  });
});
