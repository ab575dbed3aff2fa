import { ExpectedError } from "./expected-error";

/** Refuses a typed number. `minimum` and `maximum` are formatted for the user, with their unit. */
export class OutOfRangeError extends ExpectedError<"number-out-of-range"> {
  constructor(minimum: string, maximum: string) {
    super("number-out-of-range", { minimum, maximum });
  }
}
