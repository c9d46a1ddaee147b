import { format } from 'node:util';

// A test fails if it logs a warning or an error. To expect one, use `mockImplementationOnce`.
const messages: string[] = [];

beforeEach(() => {
  for (const level of ['warn', 'error'] as const) {
    jest
      .spyOn(console, level)
      .mockReset()
      .mockImplementation((...parameters) => messages.push(format(...parameters)));
  }
});

afterEach(() => {
  const output = messages.splice(0).join('\n');
  if (output) throw new Error(`Unexpected console output:\n${output}`);
});
