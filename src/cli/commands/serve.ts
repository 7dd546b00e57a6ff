import type { Command } from "commander";
import { integerIn } from "@/cli/options";

const DEFAULT_PORT = 7246;

export function addServeCommands(program: Command): void {
  program
    .command("serve")
    .description("Run the backend for accounts, purchases and forecasts")
    .option("--host <address>", "the address to listen on", "127.0.0.1")
    .option("--port <number>", "the port to listen on", integerIn(0, 65535), DEFAULT_PORT)
    .option("--local", "for development: no secrets, and anyone can sign in and unlock")
    .action(async ({ host, port, local }: { host: string; port: number; local?: boolean }) => {
      const { serveBackend } = await import("@/server/serve");
      await serveBackend({ host, port, mode: local ? "local" : "production" });
    });
}
