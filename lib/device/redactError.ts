const IDENTIFIER_PATTERN = /^[A-Za-z_]+$/;
const STACK_FRAME_PATTERN = /^\s+at /;

const isIdentifier = (value: unknown): value is string =>
  typeof value === 'string' && IDENTIFIER_PATTERN.test(value);

/**
 * Returns a new error with only the class name, the constant `code` and the stack frames of
 * `thrownValue`. A message can quote an address, a URL or a response, and an axios error holds its
 * whole request, so neither the message nor any other property is copied.
 */
export const redactError = (thrownValue: unknown): Error => {
  if (!(thrownValue instanceof Error)) return new Error(`Thrown ${typeof thrownValue}`);

  const code = 'code' in thrownValue ? thrownValue.code : undefined;
  const summary = [thrownValue.name, code].filter(isIdentifier).join(' ');
  // The stack begins with the message, whose lines can look like frames.
  const frames = (thrownValue.stack ?? '')
    .replace(thrownValue.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));

  const redactedError = new Error(summary);
  redactedError.stack = [summary, ...frames].join('\n');
  return redactedError;
};
