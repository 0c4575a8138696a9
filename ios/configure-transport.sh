#!/bin/sh
# Xcode build phase. Debug builds may load from Metro over local HTTP; release
# builds keep App Transport Security's defaults and require an HTTPS API_URL.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

case "${API_URL:-}" in
  https://*) ;;
  *)
    echo "error: A release build requires an API_URL environment variable that starts with https://." >&2
    exit 1
    ;;
esac
