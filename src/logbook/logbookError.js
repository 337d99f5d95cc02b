// A failure of the logbook, with a message for a person and a code for the app.

export class LogbookError extends Error {
  constructor(code, message, cause) {
    super(message, { cause });
    this.name = "LogbookError";
    this.code = code;
  }
}

export const unreadableLogbook = (cause) =>
  new LogbookError(
    "unreadable",
    "The logbook could not be opened. It has been left as it is. Check that the device has free space, then open the app again.",
    cause,
  );
