#!/bin/bash
set -e

if [[ "$CONFIGURATION" == Release && -z "$APP_DOMAIN" ]]; then
  echo "error: APP_DOMAIN must be set in .env for a release build; then run pod install again" >&2
  exit 1
fi

# Sets NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

if [[ -f "$SRCROOT/sentry.properties" ]]; then
  # Bundles through the script below, then uploads the source map.
  /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh"
else
  /bin/bash "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
fi
