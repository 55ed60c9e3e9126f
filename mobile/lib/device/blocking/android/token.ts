import * as z from "zod";

const packageNames = z.array(z.string().min(1));

export function tokenOf(packages: Iterable<string>): string | null {
  const sorted = [...packages].sort();
  return sorted.length > 0 ? JSON.stringify(sorted) : null;
}

/** An unreadable token selects nothing. */
export function packagesOf(token: string | null): string[] {
  try {
    return packageNames.parse(JSON.parse(token ?? "[]"));
  } catch {
    return [];
  }
}
