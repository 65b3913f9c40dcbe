#!/bin/bash
# Xcode build phase: lets a debug build reach Metro and the development backend over HTTP.
# It edits the built Info.plist, so a release build has no App Transport Security exception.
set -e

if [[ "$CONFIGURATION" = *Debug* ]]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
