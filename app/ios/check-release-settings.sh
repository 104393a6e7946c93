#!/bin/sh
# An Xcode build phase. Without it, a release with no SERVER_URL would build, then crash at start.
set -eu
[ "$CONFIGURATION" = Release ] || exit 0

cd "$PROJECT_DIR/.."
if ! grep -Eqs "^SERVER_URL=[\"']?https://" "${ENVFILE:-.env}"; then
  echo "error: A release build needs an https:// SERVER_URL in app/.env" >&2
  exit 1
fi
