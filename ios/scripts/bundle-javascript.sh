#!/bin/bash
# Xcode build phase: validates the build settings and embeds the release bundle. A debug build loads from Metro.
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

export PROJECT_ROOT="$(cd "$PROJECT_DIR/.." && pwd -P)"
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export BUNDLE_COMMAND="export:embed"

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" "$PROJECT_ROOT/cli/check-native-settings.js"
fi

BUNDLE_SCRIPT="$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
if [[ -n "$SENTRY_AUTH_TOKEN" ]]; then
  # Runs BUNDLE_SCRIPT, then uploads the source map.
  /bin/bash "$PROJECT_ROOT/node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$BUNDLE_SCRIPT"
else
  /bin/bash "$BUNDLE_SCRIPT"
fi
