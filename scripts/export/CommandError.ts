/** Its message is written for the user of the command. */
export class CommandError extends Error {}
