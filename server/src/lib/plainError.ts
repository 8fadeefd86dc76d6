/** A problem that the operator can fix. It is printed as one line, with no stack. */
export class PlainError extends Error {}
