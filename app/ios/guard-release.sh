#!/bin/sh
# Xcode's last build phase: a release needs a public HTTPS server, and loses cleartext.
set -e
[ "$CONFIGURATION" = Debug ] && exit 0

. "$SRCROOT/.xcode.env"
[ -f "$SRCROOT/.xcode.env.local" ] && . "$SRCROOT/.xcode.env.local"
API_URL=
[ -f "$SRCROOT/../.env.release" ] && . "$SRCROOT/../.env.release"
"$NODE_BINARY" "$SRCROOT/../scripts/check-release-address.js" "$API_URL"

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
