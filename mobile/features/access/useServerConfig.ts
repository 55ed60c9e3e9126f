import { api } from "@/lib/api/client";

import { type Loaded, useLoaded } from "./useLoaded";

export interface ServerConfig {
  localMode: boolean;
  needsPairingCode: boolean;
  coach: { writer: "model" | "built-in"; model: string | null; host: string | null };
}

const loadConfig = (): Promise<ServerConfig> => api("GET", "/config");

export function useServerConfig(): Loaded<ServerConfig> {
  return useLoaded(loadConfig);
}
