#!/bin/sh
# The Firestore emulator keeps the listeners of closed pages, which slows reseeding to minutes.
# Each start time therefore gets its own emulator run.
set -e
for start_time in group-stage before-kickoff knockout after-final; do
  npm run emulators:exec -- \
    "playwright test --project screenshots --grep $start_time --pass-with-no-tests"
done
