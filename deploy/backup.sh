#!/usr/bin/env bash
# Backs up a running server into a new directory. Leave MEDIA_DIRECTORY unset when media is in S3.
set -euo pipefail
backup_directory=${1:?Usage: DATABASE_URL=... [MEDIA_DIRECTORY=...] backup.sh BACKUP_DIRECTORY}

umask 077
mkdir "$backup_directory"
# The database goes first: a file is stored before its row, so the later copy has the file of every row that remains.
pg_dump --format custom --file "$backup_directory/database.partial" "$DATABASE_URL"
if [ -n "${MEDIA_DIRECTORY:-}" ]; then
	# Exit code 24 means that a file was deleted during the copy.
	rsync --archive "$MEDIA_DIRECTORY/" "$backup_directory/media" || [ $? -eq 24 ]
fi
# Only a complete backup has the name that restore.sh reads.
mv "$backup_directory/database.partial" "$backup_directory/database.dump"
