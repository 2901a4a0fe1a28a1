#!/bin/bash
# Xcode build phase: bundles the JavaScript. With SENTRY_AUTH_TOKEN set, Sentry's
# wrapper also uploads the source map of a release build.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

bundle_script="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  "$SRCROOT/scripts/run-sentry-script.sh" sentry-xcode.sh "$bundle_script"
else
  "$bundle_script"
fi
