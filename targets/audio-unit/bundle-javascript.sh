#!/bin/bash
# Xcode build phase of the extension: compiles plugin.tsx to plugin.jsbundle.
set -e

# These files define NODE_BINARY.
source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

cd "$(dirname "$0")/../.."
PROJECT_ROOT="$(pwd -P)"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('expo/bin/cli')")"
export PROJECT_ROOT CLI_PATH
export BUNDLE_COMMAND=export:embed
export BUNDLE_NAME=plugin
export ENTRY_FILE="$PROJECT_ROOT/plugin.tsx"

# A host loads the extension whether or not Metro runs, and Expo's development bundle throws unless
# Metro served it. Debug builds therefore embed the production bundle too, which overrides the
# variables that Xcode and `expo run:ios` set for Debug.
unset SKIP_BUNDLING
export CONFIGURATION=Release NODE_ENV=production BABEL_ENV=production

/bin/bash node_modules/react-native/scripts/react-native-xcode.sh
