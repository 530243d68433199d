/** Android never settles a push whose screen is popped before its first render. */
export const COMMAND_TIMEOUT_MS = 1500;

type Command = () => Promise<unknown>;

const runCommand = (command: Command) =>
  new Promise<void>(resolve => {
    const timeoutId = setTimeout(resolve, COMMAND_TIMEOUT_MS);
    const finish = () => {
      clearTimeout(timeoutId);
      resolve();
    };
    // A rejection means that a gesture or Android's Back changed the stack first.
    Promise.resolve(command()).then(finish, finish);
  });

/**
 * Returns a function that runs navigation commands one at a time, because iOS
 * drops a command that arrives during a transition.
 */
export const createCommandQueue = () => {
  const commands: Command[] = [];

  const runCommands = async () => {
    while (commands[0]) {
      await runCommand(commands[0]);
      commands.shift();
    }
  };

  return (command: Command) => {
    commands.push(command);
    if (commands.length === 1) {
      runCommands();
    }
  };
};
