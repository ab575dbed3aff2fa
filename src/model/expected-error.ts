export type ErrorParameters = Readonly<Record<string, string | number>>;

/**
 * A failure that input or the device can cause. `code` selects the message that the user sees,
 * and `parameters` fill it in. Each directory has a subclass with its own codes.
 */
export class ExpectedError<Code extends string = string> extends Error {
  readonly code: Code;
  readonly parameters: ErrorParameters;

  constructor(code: Code, parameters: ErrorParameters = {}, options?: ErrorOptions) {
    super(`${code} ${JSON.stringify(parameters)}`, options);
    this.code = code;
    this.parameters = parameters;
  }
}
