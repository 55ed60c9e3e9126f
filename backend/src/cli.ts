#!/usr/bin/env node
import { UsageError } from "./errors";

interface Command {
  summary: string;
  load(): Promise<{ run(args: string[]): Promise<void> }>;
}

const COMMANDS: Record<string, Command> = {
  start: {
    summary: "Run the app and its server on this computer, in local mode",
    load: () => import("./commands/start"),
  },
  serve: { summary: "Run the server in production", load: () => import("./commands/serve") },
  coach: {
    summary: "Talk to the coach about an exported journal",
    load: () => import("./commands/coach"),
  },
  reports: {
    summary: "List the coach replies that users reported",
    load: () => import("./commands/reports"),
  },
};

const USAGE = [
  "Usage: habit-coach COMMAND",
  "",
  ...Object.entries(COMMANDS).map(([name, { summary }]) => `  ${name.padEnd(9)}${summary}`),
].join("\n");

async function main([name = "help", ...args]: string[]): Promise<void> {
  if (["help", "--help", "-h"].includes(name)) return console.log(USAGE);
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw new UsageError(`There is no command "${name}".\n\n${USAGE}`);
  await (await command.load()).run(args);
}

main(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  const isMistake = error instanceof UsageError || String(error.code).startsWith("ERR_PARSE_ARGS");
  console.error(isMistake ? error.message : error);
  process.exit(1);
});
