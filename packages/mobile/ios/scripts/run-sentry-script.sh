#!/bin/bash
# Usage: run-sentry-script.sh SCRIPT_NAME [ARGUMENT...]
# Runs a build script of @sentry/react-native, wherever npm installed it.
set -e

manifest_path=$("$NODE_BINARY" --print "require.resolve('@sentry/react-native/package.json')")
/bin/bash "$(dirname "$manifest_path")/scripts/$1" "${@:2}"
