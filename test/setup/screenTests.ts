import { format } from "node:util";

import { cleanupAsync, configure } from "@testing-library/react-native/pure";

configure({ asyncUtilTimeout: 20_000 });

const consoleMessages: string[] = [];

// A test that expects a message replaces the implementation of the spy.
beforeEach(() => {
  for (const method of ["warn", "error"] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleMessages.push(new Error(`Unexpected console.${method}: ${format(...values)}`).stack);
    });
  }
});

// Testing Library's own cleanup first yields to the event loop, where timers would update the tree outside act.
afterEach(cleanupAsync);

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(messages.join("\n\n"));
});
