#!/bin/bash
# Xcode build phase: builds the sample bank and the fonts, and copies them into the app bundle.
# React Native's with-environment.sh runs it, and sets NODE_BINARY.
set -euo pipefail

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx scripts/buildSampleBank.ts
"$NODE_BINARY" --import tsx scripts/buildFonts.ts

rsync --archive --delete build/assets/samples build/assets/fonts \
  "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
