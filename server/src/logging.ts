interface ErrorDescription {
  name: string;
  code?: string;
  stackFrames?: string[];
  cause?: ErrorDescription;
}

/** Omits `error.message`, which can hold query parameters, URLs and so personal data. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { name: typeof error };
  return {
    name: error.constructor.name,
    code: 'code' in error && typeof error.code === 'string' ? error.code : undefined,
    stackFrames: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
