#!/bin/bash
# Xcode build phase for release builds: validates the settings, removes the
# cleartext exception that debug builds need, and uploads the debug symbols.
set -e
if [ "$CONFIGURATION" = Debug ]; then exit 0; fi
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

"$NODE_BINARY" --import tsx "$SRCROOT/../scripts/checkReleaseSettings.mts"

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"

if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  "$SRCROOT/scripts/run-sentry-script.sh" sentry-xcode-debug-files.sh
fi
