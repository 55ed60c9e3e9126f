#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL cluster.
# Usage: scripts/with-postgres.sh COMMAND...
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 COMMAND..." >&2
  exit 2
fi

# Debian keeps the server's programs off the PATH.
for bin in /usr/lib/postgresql/*/bin; do PATH="$bin:$PATH"; done
if ! command -v initdb >/dev/null; then
  echo "PostgreSQL is not installed: initdb was not found." >&2
  exit 1
fi

cluster=$(mktemp -d /tmp/habit-coach-postgres.XXXXXX)
# PostgreSQL refuses to run as root.
as_owner() {
  if [ "$(id -u)" -eq 0 ]; then (cd / && runuser -u postgres -- "$@"); else "$@"; fi
}
if [ "$(id -u)" -eq 0 ]; then chown postgres "$cluster"; fi

stop() {
  as_owner "$(command -v pg_ctl)" stop -D "$cluster/data" -m immediate >/dev/null 2>&1 || true
  rm -rf "$cluster"
}
trap stop EXIT

as_owner "$(command -v initdb)" -D "$cluster/data" -U postgres -A trust -E UTF8 --no-locale --no-sync >/dev/null
# It listens only on a socket in its private folder, so it needs no free port or password.
as_owner "$(command -v pg_ctl)" start -w -D "$cluster/data" -l "$cluster/log" \
  -o "-k $cluster -c listen_addresses= -c fsync=off -c max_connections=300" >/dev/null ||
  { cat "$cluster/log" >&2; exit 1; }

TEST_DATABASE_URL="postgres://postgres@localhost/postgres?host=$cluster" "$@"
