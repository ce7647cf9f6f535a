#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL:
#   scripts/withPostgres.sh npx jest --selectProjects server
set -euo pipefail

# Debian keeps the server's programs off the PATH.
for bin in /usr/lib/postgresql/*/bin; do PATH="$bin:$PATH"; done

folder=$(mktemp -d)
as_owner=()
if ((EUID == 0)); then
  # PostgreSQL refuses to run as root.
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
postgres() { (cd "$folder" && ${as_owner[@]+"${as_owner[@]}"} "$(command -v "$1")" -D data "${@:2}" >/dev/null); }
trap 'postgres pg_ctl stop -m immediate || true; rm -rf "$folder"' EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log('' + s.address().port); s.close(); })")
postgres initdb --no-sync --auth=trust --username=postgres --encoding=UTF8 --locale=C
postgres pg_ctl start --wait -l log \
  -o "-p $port -k $folder -c listen_addresses=127.0.0.1 -c max_connections=300"

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
