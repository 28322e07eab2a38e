/** A fault in the settings or surroundings, told to the operator in one line without a stack trace. */
export class StartupError extends Error {}
