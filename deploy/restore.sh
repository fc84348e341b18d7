#!/usr/bin/env bash
# Restores a backup into an empty database. Start the servers only afterwards.
set -euo pipefail
backup_directory=${1:?Usage: DATABASE_URL=... [MEDIA_DIRECTORY=...] restore.sh BACKUP_DIRECTORY}

if [ -d "$backup_directory/media" ]; then
	rsync --archive "$backup_directory/media/" "$MEDIA_DIRECTORY"
fi
pg_restore --single-transaction --no-owner --no-privileges --dbname "$DATABASE_URL" "$backup_directory/database.dump"
# Signs every device out: their sync cursors are ahead of the backup, and it holds sessions that were revoked since.
psql --quiet --set ON_ERROR_STOP=1 --command "DELETE FROM sessions" --command ANALYZE "$DATABASE_URL"
